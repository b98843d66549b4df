import { fold, LOCALES, phrase, wordIn, type Phrase, type Role } from '@hybrid-school/core'

export type Field =
  | 'email'
  | 'username'
  | 'admissionNumber'
  | 'name'
  | 'firstName'
  | 'lastName'
  | 'role'
  | 'school'
  | 'schoolId'
  | 'groups'
  | 'gradeLevel'
  | 'active'
  | 'suspended'

/** Case, accents, spaces and punctuation make no difference to a heading or a role. */
const keyOf = (text: string) => fold(text).replace(/[^\p{L}\p{N}]/gu, '')

/** Whose details these are adds nothing to a heading: "Student e-mail" is "E-mail", but "Parent e-mail" is not. */
const OWNER = /^(student|pupil|learner|user|staff)s?|(d[oa]|del?)(alun[oa]|alumn[oa]|estudi?ante)$/

/** The best heading comes first: a file with both "Full name" and "Name" is read by its "Full name". */
const HEADINGS: Record<Field, RegExp[]> = {
  email: [
    /^(primary|school)?e?mail(address(es)?|id)?$|^(correo(electronico)?|courriel|adresse(e?mail)|emailadresse)$/,
  ],
  username: [/^(username|userprincipalname|upn|login(id)?|(nomede|nombrede)?usuario)$/],
  admissionNumber: [
    /^(admissions?|adm|registration|reg|enroll?ment)(no|nr|num|number|id)$|^(numerode)?matricul[ae]$/,
    /^(student|pupil|learner)(no|nr|number|id)$/,
  ],
  name: [
    /^(full|display)name$|^nomecompleto$|^nombrecompleto$|^nomcomplet$/,
    /^(name|nome|nombre|nom)$/,
    /^(student|pupil|learner|alun[oa]|alumn[oa]|estudi?ante)$/,
  ],
  firstName: [/^(first|given|fore)names?$|^(first|primeironome|nombres|prenom|vorname)$/],
  lastName: [/^(last|family|sur)names?$|^(last|sobrenome|apellidos?|nachname)$/],
  role: [/^(role(name)?\d*|usertype|accounttype|papel|funcao|perfil|rol|rolle)$/, /^type$/],
  school: [/^(school(name)?|escola|escuela|colegio|ecole|schule)$/, /^(campus|institution)$/],
  schoolId: [/^schoolid$/],
  groups: [
    /^(groups?|class(es)?|cohorts?|sections?|homeroom|turmas?|grupos?|groupes?|klassen?)(names?)?\d*$|^(learnerenroll?ment|enrolledin)$/,
  ],
  gradeLevel: [/^(grades?|gradelevels?|year(group|level)?|serie|ano|grado)$/, /^level$/],
  active: [
    /^(is|account|enroll?ment)?(active|enabled(user)?|status)$|^(ativo|activo|actif|aktiv|situacao|estado|statut)$/,
  ],
  suspended: [
    /^(is|account)?(suspended|inactive|disabled|deactivated|blocked|archived|deleted)$|^(blockcredential|signinblocked)$/,
  ],
}

/** The columns of an export, in order. */
export const EXPORTED: [Field, Phrase][] = [
  ['email', phrase('E-mail')],
  ['name', phrase('Name')],
  ['role', phrase('Role')],
  ['school', phrase('School')],
  ['groups', phrase('Groups')],
  ['gradeLevel', phrase('Grade level')],
  ['active', phrase('Active')],
  ['admissionNumber', phrase('Admission number')],
]

let exportedFields: Map<string, Field> | undefined

/** An export can be imported again, whatever language it was made in. This reads every catalogue. */
const exportedAs = (key: string) =>
  (exportedFields ??= new Map(
    LOCALES.flatMap((locale) =>
      EXPORTED.map(([field, heading]) => [keyOf(wordIn(locale, heading)), field]),
    ),
  )).get(key)

/** What a heading stands for. The lower its rank, the surer. */
export function meaningOf(heading: string) {
  // "Full name (FULL_NAME)" and "Email [Required]" end in a note.
  const key = keyOf(heading.slice(0, 100).replace(/[([].*/, ''))
  for (const spelling of [key, key.replace(OWNER, '')]) {
    for (const [field, patterns] of Object.entries(HEADINGS)) {
      const rank = patterns.findIndex((pattern) => pattern.test(spelling))
      if (rank >= 0) return { field: field as Field, rank }
    }
  }
  const field = exportedAs(key)
  return field && { field, rank: 0 }
}

/** Only words that leave no doubt. "Staff" and "aide" do, and a wrong guess would show them students' marks. */
const ROLES: [Role, RegExp][] = [
  ['student', /^(student|pupil|learner|alun[oa]|alumn[oa]|estudi?ante|eleve)s?$/],
  [
    'teacher',
    /^(teacher|instructor|lecturer|profess?ora?|professeur|faculty|editingteacher|(class|facility)coach|docente|enseignante?)s?$/,
  ],
  ['admin', /^(network)?admin(istrator|istradora?)?s?$/],
]

export function roleOf(text: string) {
  const key = keyOf(text)
  return ROLES.find(([, pattern]) => pattern.test(key))?.[0]
}

const YES = /^(yes|y|true|1|sim|si|oui|ja|verdadeiro|verdadero|vrai|wahr)$/
const NO = /^(no|n|false|0|nao|non|nein|falso|faux|falsch)$/
const IN_USE = /^(active|enabled|enrolled|current|ac?tiv[oa]|actif|aktiv)$/
const OUT_OF_USE =
  /^(inactive|suspended|disabled|deactivated|blocked|archived|(tobe)?deleted|withdrawn|left|graduated|transferred|inac?tiv[oa]|suspens[oa]|suspendid[oa]|inactif|suspendu|inaktiv|gesperrt)$/

/** Whether a cell says that the account is in use. Under "Suspended", "yes" says that it is not. */
export function isInUse(text: string, field: Field) {
  const key = keyOf(text)
  if (IN_USE.test(key)) return true
  if (OUT_OF_USE.test(key)) return false
  if (YES.test(key)) return field === 'active'
  if (NO.test(key)) return field !== 'active'
}
