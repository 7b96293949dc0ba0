// Hermes with Expo, browsers and Node all have this much of URL. Nothing else of theirs may be used here.
declare class URL {
  constructor(address: string);
  readonly protocol: string;
  readonly hostname: string;
  readonly origin: string;
}
