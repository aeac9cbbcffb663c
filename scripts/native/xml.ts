import { DOMParser, onWarningStopParsing, type Document } from '@xmldom/xmldom';
import { readText } from '../project';

/** Throws unless the file is well-formed XML. */
export function parseXmlFile(...segments: string[]): Document {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  try {
    return parser.parseFromString(readText(...segments), 'text/xml');
  } catch (cause) {
    throw new Error(`Cannot parse ${segments.at(-1)}: ${cause}`, { cause });
  }
}
