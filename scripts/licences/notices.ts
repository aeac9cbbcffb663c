import type { AppComponent, Component } from './component';

/** Splits a text that was wrapped for a wide screen into paragraphs, without its ruled lines. */
function splitParagraphs(text: string): string[] {
  return text
    .replace(/^\s*[-=*_]{4,}\s*$/gm, '')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}

function formatTable(components: readonly Component[]): string {
  const rows = components.map(({ name, version, license }) => [name, version, license]);
  return [['Component', 'Version', 'Licence'], ['---', '---', '---'], ...rows]
    .map((cells) => `| ${cells.join(' | ')} |`)
    .join('\n');
}

/** The data of the About screen. Most paragraphs occur in many texts, and are stored once. */
export function formatAppLicences(components: readonly AppComponent[]): string {
  const paragraphs = [...new Set(components.flatMap(({ text }) => splitParagraphs(text)))];
  const entries = components.map(({ text, ...component }) => ({
    ...component,
    paragraphIndexes: splitParagraphs(text).map((paragraph) => paragraphs.indexOf(paragraph)),
  }));
  return `${JSON.stringify({ components: entries, paragraphs }, null, 2)}\n`;
}

export function formatNotices(
  appComponents: readonly AppComponent[],
  serverComponents: readonly Component[],
): string {
  const distinctTexts = [...new Set(appComponents.map(({ text }) => text))];
  const textSections = distinctTexts.map((text) => {
    const names = appComponents.filter((item) => item.text === text).map(({ name }) => name);
    return `### ${[...new Set(names)].join(', ')}\n\n\`\`\`\`text\n${text}\n\`\`\`\``;
  });
  return `# Third-party notices

Waxwing includes the software and fonts below. \`npm run generate:licences\` writes this file.

## App

The npm packages come from package-lock.json. The native libraries without a version come from the
build files of those packages; no Gradle or CocoaPods build has confirmed that list.

${formatTable(appComponents)}

## Server

These come from apps/server/requirements.lock. pip installs each with its own licence text, in its
\`.dist-info\` directory.

${formatTable(serverComponents)}

## Licence texts for the app

${textSections.join('\n\n')}
`;
}
