export const newChat = {} as const;
