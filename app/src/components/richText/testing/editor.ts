import { act, screen, waitFor } from '@testing-library/react-native'

// There is no native view here, and no development server to host its page.
jest.mock('@expo/dom-webview', () => ({ WebView: () => null }))
jest.mock('expo/src/dom/base', () => ({ getBaseURL: () => 'file:///www.bundle' }))

// On a phone the editor is a web view. These speak to it as its page would, over Expo's bridge.

export const findWebView = () =>
  waitFor(() => {
    const [view] = screen.root.findAll(({ props }) => props.injectedJavaScriptObject?.initialProps)
    if (!view) throw new Error('The editor is not on the screen.')
    return view
  })

/** What the editor's page is given when it opens. */
export const editorProps = async () =>
  (await findWebView()).props.injectedJavaScriptObject.initialProps.props

export async function sendFromEditor(actionId: string, ...args: unknown[]) {
  const { onMessage } = (await findWebView()).props
  const data = JSON.stringify({ type: '$$native_action', data: { uid: '1', actionId, args } })
  await act(async () => onMessage({ nativeEvent: { data } }))
}

export const typeInEditor = (html: string) => sendFromEditor('onChange', html)
