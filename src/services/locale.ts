export interface LocaleService {
  /** Returns the user's preferred BCP 47 tags, most preferred first. */
  getLanguageTags(): string[];
  /** Returns the IANA time zone name. */
  getTimeZone(): string;
}

export interface LayoutDirection {
  isRightToLeft(): boolean;
  /** Reloads the app if the direction changes, so persist the language before calling it. */
  setRightToLeft(isRightToLeft: boolean): Promise<void>;
}
