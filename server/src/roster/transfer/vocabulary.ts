import { fold, type Role } from '@hybrid-school/core'

export type Field =
  | 'email'
  | 'name'
  | 'firstName'
  | 'lastName'
  | 'role'
  | 'school'
  | 'schoolId'
  | 'groups'
  | 'gradeLevel'
  | 'active'

/** Case, accents, spaces and punctuation make no difference to a heading or a role. */
const keyOf = (text: string) => fold(text).replace(/[^\p{L}\p{N}]/gu, '')

/** Whose details these are adds nothing to a heading: "Student e-mail" is "E-mail", but "Parent e-mail" is not. */
const OWNER = /^(student|pupil|learner|user|staff)s?/

/** The best heading comes first: a file with both "E-mail" and "Username" is read by its "E-mail". */
const HEADINGS: Record<Field, RegExp[]> = {
  email: [
    /^(primary|school)?e?mail(address(es)?|id)?$|^(correo(electronico)?|courriel|adresse(e?mail)|emailadresse)$/,
    /^(username|userprincipalname|upn|login(id)?)$/,
  ],
  name: [
    /^(full|display)name$|^nomecompleto$|^nombrecompleto$|^nomcomplet$/,
    /^(name|nome|nombre|nom)$/,
    /^(student|pupil|learner)$/,
  ],
  firstName: [/^(first|given|fore)names?$|^(first|prenom|vorname)$/],
  lastName: [/^(last|family|sur)names?$|^(last|sobrenome|apellidos?|nachname)$/],
  role: [/^(role(name)?\d*|usertype|accounttype|papel|funcao|perfil|rol|rolle)$/, /^type$/],
  school: [/^(school(name)?|escola|escuela|ecole|schule)$/, /^(campus|institution)$/],
  schoolId: [/^schoolid$/],
  groups: [
    /^(groups?|class(es)?|cohorts?|sections?|homeroom|turmas?|grupos?|groupes?|klassen?)(names?)?\d*$/,
  ],
  gradeLevel: [/^(grades?|gradelevels?|year(group|level)?|serie|ano|grado)$/, /^level$/],
  active: [/^(active|enabled(user)?)$/],
}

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
}

/** Only words that leave no doubt. "Staff" and "aide" do, and a wrong guess would show them students' marks. */
const ROLES: [Role, RegExp][] = [
  ['student', /^(student|pupil|learner|alun[oa]|alumn[oa]|estudi?ante|eleve)s?$/],
  [
    'teacher',
    /^(teacher|instructor|lecturer|profess?ora?|professeur|faculty|editingteacher|docente|enseignante?)s?$/,
  ],
  ['admin', /^(network)?admin(istrator)?s?$/],
]

export function roleOf(text: string) {
  const key = keyOf(text)
  return ROLES.find(([, pattern]) => pattern.test(key))?.[0]
}

export function yesOrNo(text: string) {
  if (/^(yes|y|true|1|active)$/i.test(text)) return true
  if (/^(no|n|false|0|inactive)$/i.test(text)) return false
}
