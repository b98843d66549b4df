import type { TextInputProps } from 'react-native'

/** Props for a field whose text is replaced by whatever is typed next, as a score's is. */
export const useTypeOver: (value: string) => Omit<TextInputProps, 'style'> = () => ({
  selectTextOnFocus: true,
})
