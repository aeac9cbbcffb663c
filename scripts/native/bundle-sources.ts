const FORBIDDEN_SOURCE_PATTERNS = [
  /^(dev|test|bench|scripts)\//,
  /^apps\/mobile\/test\//,
  /^(apps|packages)\/(?!.*node_modules\/).*\.test\.tsx?$/,
  /(^|\/)node_modules\/(react-native-web|react-dom)\//,
  // Unused, and about 500 KiB each: docs/building.md says what would import them.
  /(^|\/)node_modules\/(css-tree|text-encoding|zod\/v4)\//,
];

/** Lists the npm packages in `sources` that the third-party notices leave out. */
export function findMissingNotices(
  sources: readonly string[],
  noticedLocations: readonly string[],
): string[] {
  const locations = new Set(
    sources.flatMap((source) => /^.*node_modules\/(@[^/]+\/)?[^/]+/.exec(source)?.[0] ?? []),
  );
  return [...locations]
    .filter((location) => !noticedLocations.includes(location))
    .map((location) => `The bundle contains ${location}, which the third-party notices leave out`);
}

/** Lists what is wrong with a release bundle. `sources` are relative to the repository root. */
export function findSourceProblems(sources: readonly string[]): string[] {
  const problems = sources
    .filter((source) => FORBIDDEN_SOURCE_PATTERNS.some((pattern) => pattern.test(source)))
    .map((source) => `The bundle contains ${source}`);

  const reactDirectories = new Set(
    sources.flatMap((source) => /^(.*\/)?node_modules\/react\//.exec(source)?.[0] ?? []),
  );
  if (reactDirectories.size !== 1) {
    problems.push(`Expected one copy of React, found [${[...reactDirectories].join(', ')}]`);
  }
  return problems;
}
