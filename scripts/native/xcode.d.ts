/** The part of the untyped `xcode` package that the checks use. */
declare module 'xcode' {
  /** A section maps ids to objects, and `<id>_comment` to strings. Values keep their quotes. */
  type Section<Value> = Record<string, Value | string>;

  export interface Project {
    parseSync(): Project;
    pbxFileReferenceSection(): Section<{ path: string; sourceTree: string }>;
    pbxXCBuildConfigurationSection(): Section<{ buildSettings: Record<string, string> }>;
  }

  export function project(path: string): Project;
}
