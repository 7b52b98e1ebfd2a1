import { decodeXML } from 'entities/decode';
import { Parser } from 'saxen';

/** Names have no namespace prefix. Attribute values still have their entities. */
type XmlListeners = {
  onOpen?: (name: string, getAttributes: () => Record<string, string>) => void;
  /** `text` is the content of an element without children. */
  onClose?: (name: string, text: string) => void;
};

function removePrefix(name: string): string {
  return name.slice(name.indexOf(':') + 1);
}

/** Visits the elements of `xml` without building a tree. Throws when it is malformed. */
export function walkXml(xml: string, { onOpen, onClose }: XmlListeners): void {
  const parser = new Parser();
  let text = '';
  parser.on('openTag', (name, getAttributes) => {
    text = '';
    onOpen?.(removePrefix(name), getAttributes);
  });
  // saxen's own decoder truncates a character reference above U+FFFF.
  parser.on('text', (content) => (text += decodeXML(content)));
  parser.on('cdata', (content) => (text += content));
  parser.on('closeTag', (name) => onClose?.(removePrefix(name), text));
  parser.parse(xml);
}
