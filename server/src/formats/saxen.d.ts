/** The part of saxen's API that `readXml` uses. The package ships no types. */
declare module 'saxen' {
  interface Listeners {
    openTag: (name: string, getAttributes: () => Partial<Record<string, string>>) => void;
    closeTag: () => void;
    text: (encodedText: string) => void;
    cdata: (text: string) => void;
    /** A declaration, such as `<!DOCTYPE gpx>`. */
    attention: (declaration: string) => void;
    error: (error: Error) => void;
  }

  export class Parser {
    on<Event extends keyof Listeners>(event: Event, listener: Listeners[Event]): this;
    write(xml: string): this;
    end(): void;
  }
}
