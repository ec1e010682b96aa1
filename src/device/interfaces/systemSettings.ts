export interface SystemSettings {
  /** Opens the app's page in the system settings, where denied permissions can be granted. */
  open(): Promise<void>;
}
