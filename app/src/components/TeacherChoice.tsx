import { t } from '@hybrid-school/core'
import { useInfiniteQuery } from '@tanstack/react-query'
import { rosterListQuery } from '../api/roster'
import { useApi } from '../stores/session'
import { CheckRow, QueryView, RowList, Text, TextField } from './ui'
import { useSearch } from './useSearch'

const MOST_SHOWN = 8

interface TeacherChoiceProps {
  /** Whose work it is now. */
  exceptId: string
  value?: string
  onChange: (id: string) => void
}

/** One of the active teachers whom the account may see: for a teacher, those who share a group. */
export function TeacherChoice({ exceptId, value, onChange }: TeacherChoiceProps) {
  const { q, field } = useSearch()
  const query = useInfiniteQuery(
    rosterListQuery(useApi(), 'users', { role: 'teacher', active: true, q }),
  )
  return (
    <>
      <TextField {...field} label={t('Search teachers')} placeholder={t('Search teachers')} />
      <QueryView query={query} needsConnection>
        {(teachers) => {
          const others = teachers.filter(({ id }) => id !== exceptId)
          return (
            <>
              {others.length === 0 && <Text color="muted">{t('No other teacher is found.')}</Text>}
              <RowList>
                {others
                  .filter(({ id }, place) => place < MOST_SHOWN || id === value)
                  .map(({ id, displayName, email }) => (
                    <CheckRow
                      key={id}
                      kind="radio"
                      label={displayName}
                      detail={email ?? undefined}
                      checked={id === value}
                      onChange={() => onChange(id)}
                    />
                  ))}
              </RowList>
              {others.length > MOST_SHOWN && (
                <Text variant="caption">{t('There are more. Search to find them.')}</Text>
              )}
            </>
          )
        }}
      </QueryView>
    </>
  )
}
