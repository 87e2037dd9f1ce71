export interface SystemService {
  /** Rejects when no app handles `url`. */
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
  /** Opens the share sheet. On iOS the promise may never settle. */
  shareText(text: string): Promise<void>;
  /** Prevents the screen from sleeping until the returned function is called. */
  keepScreenAwake(): () => void;
  hideSplashScreen(): void;
}
