import { t } from '@hybrid-school/core'
import type { ReactNode } from 'react'
import { Modal, StyleSheet, View } from 'react-native'
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context'
import { colors, space } from '../../theme'
import { IconButton } from '../ui'

/**
 * A `StageFrame` that fills a phone's screen. expo-video's own full screen is another Activity on
 * Android, where the app's timers stop and a broken stream could never be found again.
 */
export const FullStage = ({ onClose, children }: { onClose(): void; children: ReactNode }) => (
  <Modal
    statusBarTranslucent
    navigationBarTranslucent
    aria-label={t('Live class')}
    onRequestClose={onClose}
    supportedOrientations={['portrait', 'landscape']}
  >
    {/* A modal is a window of its own, with insets of its own. */}
    <SafeAreaProvider style={styles.ground}>
      <SafeAreaView style={styles.fill}>
        <View style={styles.fill}>
          {children}
          <View style={styles.corner}>
            <IconButton icon="contract-outline" label={t('Leave full screen')} onPress={onClose} />
          </View>
        </View>
      </SafeAreaView>
    </SafeAreaProvider>
  </Modal>
)

const styles = StyleSheet.create({
  ground: { backgroundColor: colors.navy },
  fill: { flex: 1 },
  corner: { position: 'absolute', top: space.sm, right: space.sm },
})
