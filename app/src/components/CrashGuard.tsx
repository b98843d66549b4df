import { Component, type ReactNode } from 'react'
import { EmptyNote, Page } from './ui'

/** Keeps a fault in one screen from blanking the app. */
export class CrashGuard extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false }

  static getDerivedStateFromError() {
    return { crashed: true }
  }

  override render() {
    if (!this.state.crashed) return this.props.children
    return (
      <Page title="Something went wrong" back narrow>
        <EmptyNote
          icon="alert-circle-outline"
          tone="bad"
          title="This screen stopped working."
          detail="What you had saved is still on this device."
          action={{ label: 'Try again', onPress: () => this.setState({ crashed: false }) }}
        />
      </Page>
    )
  }
}
