import { describeFacility, formatShare, t, type FoundQuestion } from '@hybrid-school/core'

export const keyOfFound = ({ itemId, id }: FoundQuestion) => `${itemId}/${id}`

export const howHard = ({ facility, attempts }: FoundQuestion) =>
  facility === null
    ? t('No marks yet')
    : t(
        '{ease}: {share} of the points, in {attempts, plural, one {# attempt} other {# attempts}}',
        {
          ease: describeFacility(facility),
          share: formatShare(facility),
          attempts,
        },
      )
