export interface Credentials {
  userId: string;
  token: string;
}

export interface TokenStore {
  loadCredentials(): Promise<Credentials | null>;
  /** Rejects if `credentials` could not be stored. */
  saveCredentials(credentials: Credentials): Promise<void>;
  deleteCredentials(): Promise<void>;
}
