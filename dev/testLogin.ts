/** An item of the dev server's `GET /dev/logins`. */
export interface TestLogin {
  email: string;
  password: string;
  displayName: string;
  description: string;
}
