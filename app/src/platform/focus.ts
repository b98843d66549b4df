/** Call it after the screen has changed. On a phone, the native stack moves the focus itself. */
export function restoreFocus() {}
