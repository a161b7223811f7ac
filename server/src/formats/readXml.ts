import { decodeBuffer } from 'encoding-sniffer';
import { decodeXML } from 'entities';
import { Parser } from 'saxen';

import { RequestError } from '#server/errors.ts';

const MAX_DEPTH = 64;

/** Values are as written, with their entities still encoded. */
export type XmlAttributes = Partial<Record<string, string>>;

/** Names have no namespace prefix. `ancestors` starts at the root and is reused between calls. */
export interface XmlHandler {
  onOpen: (name: string, ancestors: readonly string[], getAttributes: () => XmlAttributes) => void;
  /** `text` is decoded and trimmed. For an element with children, it follows the last child. */
  onClose: (name: string, ancestors: readonly string[], text: string) => void;
}

/** XML allows white space around the equals sign of an attribute, but saxen then drops it. */
function normalizeAttributes(xml: string): string {
  if (!/\s=|=\s/.test(xml)) {
    return xml;
  }
  return xml.replace(/<\w[^<>]*>/g, (tag) =>
    tag
      .split('=')
      .map((part) => part.trim())
      .join('='),
  );
}

/**
 * Reports each element in document order, without building a tree. The error codes are `not_xml`,
 * `xml_truncated`, `xml_malformed`, `xml_too_deep` and `xml_entity_declaration`.
 */
export function readXml(bytes: Uint8Array, { onOpen, onClose }: XmlHandler): void {
  const parser = new Parser();
  const ancestors: string[] = [];
  let text = '';
  let hasRoot = false;
  let isAtEnd = false;

  function requireRoot(): void {
    if (!hasRoot) {
      throw new RequestError(422, 'not_xml', 'The file has no XML root element');
    }
  }

  parser.on('openTag', (qualifiedName, getAttributes) => {
    if (ancestors.length === MAX_DEPTH) {
      throw new RequestError(422, 'xml_too_deep', `XML nesting exceeds ${MAX_DEPTH} levels`);
    }
    const name = qualifiedName.slice(qualifiedName.indexOf(':') + 1);
    onOpen(name, ancestors, getAttributes);
    ancestors.push(name);
    text = '';
    hasRoot = true;
  });
  parser.on('closeTag', () => {
    onClose(ancestors.pop() ?? '', ancestors, text.trim());
    text = '';
  });
  parser.on('text', (encodedText) => {
    text += decodeXML(encodedText);
  });
  parser.on('cdata', (literalText) => {
    text += literalText;
  });
  parser.on('attention', (declaration) => {
    if (declaration.includes('<!ENTITY')) {
      throw new RequestError(422, 'xml_entity_declaration', 'XML must not declare entities');
    }
  });
  parser.on('error', ({ message }) => {
    requireRoot();
    throw isAtEnd
      ? new RequestError(422, 'xml_truncated', 'The file ends before its root element closes')
      : new RequestError(422, 'xml_malformed', `Malformed XML: ${message}`);
  });

  const buffer = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  parser.write(normalizeAttributes(decodeBuffer(buffer, { defaultEncoding: 'utf-8' })));
  isAtEnd = true;
  parser.end();
  requireRoot();
}

/** Accepts the decimal comma that some exporters write. A missing or empty value is NaN. */
export function parseXmlNumber(text = ''): number {
  // Most values are plain and not 0, and skip the slower conversion.
  return Number(text) || (text.trim() === '' ? NaN : Number(text.replace(',', '.')));
}
