import { StyleSheet, type TextStyle } from 'react-native'

/** A style for each token. In a browser, one that is in no sheet is worked out again at every render. */
export function sheetOf<Name extends string, Token, Style extends TextStyle>(
  tokens: Record<Name, Token>,
  styleOf: (token: Token) => Style,
) {
  const styles = Object.entries<Token>(tokens).map(([name, token]) => [name, styleOf(token)])
  return StyleSheet.create(Object.fromEntries(styles) as Record<Name, Style>)
}
