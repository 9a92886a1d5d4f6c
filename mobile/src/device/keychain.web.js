// A browser has no keychain. The page's content security policy guards the tab's storage.
export { keyValue as keychain } from "./keyValue";
