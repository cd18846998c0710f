export interface Tokens {
  accountId: string;
  accessToken: string;
  refreshToken: string;
}

export interface TokenVault {
  read(): Promise<Tokens | null>;
  write(tokens: Tokens | null): Promise<void>;
  /** Runs a task while no other copy of the app on this device is running one. */
  exclusively<Result>(task: () => Promise<Result>): Promise<Result>;
  /** Calls back when another copy of the app changes the tokens. */
  watch(onChange: () => void): () => void;
}

export const TOKENS_KEY = 'tokens';
