import type { Unsubscribe } from '@waxwing/client';

type Listener<Event> = (event: Event) => void | Promise<void>;

/** An event emitter that can wait for its listeners, as the phone waits for a wake's listener. */
export class Emitter<Event> {
  private readonly listeners = new Set<Listener<Event>>();
  private readonly queuedEvents: Event[] = [];

  readonly subscribe = (listener: Listener<Event>): Unsubscribe => {
    this.listeners.add(listener);
    for (const event of this.queuedEvents.splice(0)) queueMicrotask(() => void listener(event));
    return () => void this.listeners.delete(listener);
  };

  async emitEvent(event: Event): Promise<void> {
    await Promise.all([...this.listeners].map((listener) => listener(event)));
  }

  /** Queues `event` while there is no listener, as for the link that launches the app. */
  emitOrQueueEvent(event: Event): void {
    if (this.listeners.size === 0) this.queuedEvents.push(event);
    else void this.emitEvent(event);
  }
}
