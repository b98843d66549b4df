import { t } from '@hybrid-school/core'
import { useNavigation } from '@react-navigation/native'
import { IconButton } from '../../components/ui'
import { useAccount } from '../../stores/session'

interface LinkedClassButtonProps {
  session: { title: string; classId?: string | null } | undefined
}

/** Opens the class that a session is linked to, if any: a student plays it, and staff get its editor. */
export function LinkedClassButton({ session }: LinkedClassButtonProps) {
  const navigation = useNavigation()
  const isStudent = useAccount().membership.role === 'student'
  if (!session?.classId) return null
  const { title, classId } = session
  return (
    <IconButton
      icon="book-outline"
      label={t('Open the class that goes with {title}', { title })}
      onPress={() => navigation.navigate(isStudent ? 'ClassPlayer' : 'ClassEditor', { classId })}
    />
  )
}
