import type { Migration } from '../migration'
import { roster } from './0001-roster'
import { auth } from './0002-auth'
import { content } from './0003-content'
import { work } from './0004-work'
import { analytics } from './0005-analytics'
import { media } from './0006-media'
import { live } from './0007-live'
import { liveStream } from './0008-live-stream'
import { networkLocale } from './0009-network-locale'
import { refold } from './0009-refold'
import { decisions } from './0010-decisions'
import { origins } from './0011-origins'
import { tallyZone } from './0011-tally-zone'
import { endedTokens } from './0012-ended-tokens'
import { joinedAt } from './0014-joined-at'
import { jobWaits } from './0016-job-waits'
import { passages } from './0017-passages'
import { richText } from './0018-rich-text'
import { classEdits } from './0019-class-edits'
import { extensions } from './0021-extensions'
import { sealedTests } from './0022-sealed-tests'
import { recovery } from './0023-recovery'
import { terms } from './0024-terms'
import { signInCards } from './0026-sign-in-cards'
import { audit } from './0027-audit'
import { imports } from './0028-imports'
import { gradebook } from './0029-gradebook'
import { marking } from './0030-marking'
import { freeForPractice } from './0032-free-for-practice'
import { questionIndex } from './0032-question-index'
import { takingPart } from './0033-taking-part'
import { keptTexts } from './0034-kept-texts'
import { groupMoves } from './0036-group-moves'
import { resultTotals } from './0037-result-totals'
import { lookalikes } from './0038-lookalikes'
import { itemWords } from './0040-item-words'
import { reopeningsAndRecordings } from './0043-reopenings-and-recordings'
import { revocations } from './0044-revocations'
import { rehearsals } from './0045-rehearsals'
import { replies } from './0046-replies'

/** Applied in the order of their names. A released migration is never edited. */
export const migrations: Record<string, Migration> = {
  '0001-roster': roster,
  '0002-auth': auth,
  '0003-content': content,
  '0004-work': work,
  '0005-analytics': analytics,
  '0006-media': media,
  '0007-live': live,
  '0008-live-stream': liveStream,
  '0009-network-locale': networkLocale,
  '0009-refold': refold,
  '0010-decisions': decisions,
  '0011-origins': origins,
  '0011-tally-zone': tallyZone,
  '0012-ended-tokens': endedTokens,
  '0014-joined-at': joinedAt,
  '0016-job-waits': jobWaits,
  '0017-passages': passages,
  '0018-rich-text': richText,
  '0019-class-edits': classEdits,
  '0021-extensions': extensions,
  '0022-sealed-tests': sealedTests,
  '0023-recovery': recovery,
  '0024-terms': terms,
  '0026-sign-in-cards': signInCards,
  '0027-audit': audit,
  '0028-imports': imports,
  '0029-gradebook': gradebook,
  '0030-marking': marking,
  '0032-free-for-practice': freeForPractice,
  '0032-question-index': questionIndex,
  '0033-taking-part': takingPart,
  '0034-kept-texts': keptTexts,
  '0036-group-moves': groupMoves,
  '0037-result-totals': resultTotals,
  '0038-lookalikes': lookalikes,
  '0040-item-words': itemWords,
  '0043-reopenings-and-recordings': reopeningsAndRecordings,
  '0044-revocations': revocations,
  '0045-rehearsals': rehearsals,
  '0046-replies': replies,
}
