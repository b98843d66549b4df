import { t } from '@hybrid-school/core'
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
      <Page title={t('Something went wrong')} back narrow>
        <EmptyNote
          icon="alert-circle-outline"
          tone="bad"
          title={t('This screen stopped working.')}
          detail={t('What you had saved is still on this device.')}
          action={{ label: t('Try again'), onPress: () => this.setState({ crashed: false }) }}
        />
      </Page>
    )
  }
}
