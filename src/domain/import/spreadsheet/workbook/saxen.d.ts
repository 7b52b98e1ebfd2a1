// saxen ships no types.
declare module 'saxen' {
  export class Parser {
    on(event: 'openTag', listener: (name: string, getAttributes: () => Record<string, string>) => void): void;
    on(event: 'closeTag', listener: (name: string) => void): void;
    on(event: 'text' | 'cdata', listener: (text: string) => void): void;
    /** Throws when `xml` is malformed. */
    parse(xml: string): void;
  }
}
