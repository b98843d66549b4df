import { phrase } from '@hybrid-school/core'
import { openTag, tag } from '@hybrid-school/core/foreign'
import {
  BY_NEIGHBOURS,
  FEEDBACK_LOST,
  NO_KEY,
  OWN_RULES,
  skip,
  unknownKind,
  type Bank,
  type GapKey,
  type Key,
  type Note,
  type ReadQuestion,
} from '../shape'
import { between, htmlOf, labelled, numberOf, plainOf } from '../writing'
import {
  allIn,
  assertWhole,
  attribute,
  childOf,
  childrenOf,
  innerHtml,
  nameOf,
  textOf,
  type Element,
} from '../xml'

// QTI 1.2, as Canvas and the Common Cartridge write it. The key is in the rules that set the score.

const identOf = (element: Element | undefined) => attribute(element, 'ident') ?? ''

function fieldOf(holder: Element | undefined, label: string) {
  const field = allIn(holder, 'qtimetadatafield').find(
    (each) => textOf(childOf(each, 'fieldlabel')) === label,
  )
  return textOf(childOf(field, 'fieldentry'))
}

/** The texts and pictures in an element, less those of the answers inside it. */
function materialOf(element: Element | undefined): string {
  const parts = childrenOf(element).map((child) => {
    const name = nameOf(child)
    if (name === 'matimage') return openTag('img', { src: child.attribs.uri ?? '' })
    // These cannot be kept, and the converter says so.
    if (/^mat(audio|video)$/.test(name))
      return tag(name.slice('mat'.length), '', { src: 'data:audio' })
    if (name === 'matbreak') return '<br>'
    if (!/^mat(em)?text$|^mat_formattedtext$/.test(name))
      return /^response_/.test(name) ? '' : materialOf(child)
    if (childrenOf(child).length > 0) return innerHtml(child)
    return htmlOf(
      textOf(child),
      /html/i.test(child.attribs.texttype ?? child.attribs.type ?? '') ? 'html' : '',
    )
  })
  return parts.join('')
}

/** The tests that a rule wants to hold: not those under a `not`. */
const testsIn = (element: Element | undefined): Element[] =>
  childrenOf(element).flatMap((child) => {
    if (nameOf(child) === 'not') return []
    return nameOf(child).startsWith('var') ? child : testsIn(child)
  })

function rulesOf(item: Element) {
  const feedbackWith = new Map(
    allIn(item, 'itemfeedback').map((each) => [identOf(each), materialOf(each)]),
  )
  const rules = allIn(item, 'respcondition').map((rule) => {
    // Brightspace and Respondus also add to a count of wrong answers.
    const setting = childrenOf(rule, 'setvar').find(
      ({ attribs }) => !/incorrect/i.test(attribs.varname ?? ''),
    )
    const sign = /subtract/i.test(setting?.attribs.action ?? '') ? -1 : 1
    return {
      tests: testsIn(childOf(rule, 'conditionvar')),
      score: sign * (Number(textOf(setting)) || 0),
      links: childrenOf(rule, 'displayfeedback').map(({ attribs }) => attribs.linkrefid ?? ''),
    }
  })
  const most = Math.max(0, ...rules.map(({ score }) => score))
  return {
    rules: rules.map((rule) => ({ ...rule, credit: most > 0 ? rule.score / most : 0 })),
    feedbackWith,
  }
}

type Rules = ReturnType<typeof rulesOf>

const OVERALL = /^(general|correct|general_incorrect)_fb$/

function choiceOf(response: Element, { rules, feedbackWith }: Rules, isOnly: boolean) {
  const options = allIn(response, 'response_label').map((label) => {
    const naming = rules.filter(({ tests }) =>
      tests.some(
        (test) =>
          textOf(test) === identOf(label) &&
          (isOnly || test.attribs.respident === identOf(response)),
      ),
    )
    const links = naming.filter(({ tests }) => tests.length === 1).flatMap(({ links }) => links)
    const credits = naming.map(({ credit }) => credit)
    return {
      html: materialOf(label),
      credit: Math.max(0, ...credits) || Math.min(0, ...credits),
      feedback: [...new Set(links)]
        .map((link) => (OVERALL.test(link) ? '' : (feedbackWith.get(link) ?? '')))
        .join(''),
    }
  })
  return {
    kind: 'choice',
    several: /multiple/i.test(response.attribs.rcardinality ?? ''),
    options,
  } as const
}

function typedOf({ rules }: Rules, isNumeric: boolean, note: Note): GapKey {
  const earning = rules.filter(({ credit }) => credit > 0)
  const checks = earning.flatMap(({ tests }) => tests)
  if (checks.some((test) => nameOf(test) === 'varsubstring')) note(OWN_RULES)
  if (!isNumeric)
    return {
      kind: 'short',
      matchCase: checks.some(({ attribs }) => /yes/i.test(attribs.case ?? '')),
      accepted: earning.flatMap(({ tests, credit }) =>
        tests.map((test) => ({ text: textOf(test), credit })),
      ),
    }
  const accepted = earning.flatMap(({ tests, credit }) => {
    const [least, most] = [/^vargte?$/, /^varlte?$/].map((name) =>
      tests.find((test) => name.test(nameOf(test))),
    )
    if (least && most)
      return { ...between(numberOf(textOf(least)), numberOf(textOf(most))), credit }
    return tests
      .filter((test) => nameOf(test) === 'varequal')
      .map((test) => ({ value: numberOf(textOf(test)), credit }))
  })
  return { kind: 'numeric', accepted }
}

/** Canvas marks each blank as `[name]`, and lists a typed one's answers as if they were options. */
function readBlanks(text: string, responses: Element[], rules: Rules, isTyped: boolean) {
  const markOf = (response: Element) =>
    [
      plainOf(materialOf(childOf(response, 'material'))),
      identOf(response).replace(/^response_/, ''),
    ]
      .map((name) => `[${name}]`)
      .find((mark) => text.includes(mark)) ??
    skip(phrase('One of its gaps is not marked in its text.'))
  const byMark = new Map(responses.map((response) => [markOf(response), response]))
  const gaps: GapKey[] = []
  const prompt = text.replace(/\[[^[\]]{1,200}\]/g, (mark) => {
    const response = byMark.get(mark)
    if (!response) return mark
    const choice = choiceOf(response, rules, false)
    const isOpen =
      isTyped &&
      !allIn(response, 'response_label').some(({ attribs }) =>
        /dropdown|wordbank/.test(attribs.answer_type ?? ''),
      )
    const accepted = choice.options.map(({ html, feedback }) => ({
      text: plainOf(html),
      credit: 1,
      feedback,
    }))
    return `[[${gaps.push(isOpen ? { kind: 'short', accepted } : choice)}]]`
  })
  return { prompt, key: { kind: 'cloze', gaps } } satisfies ReadQuestion
}

function readKey(type: string, responses: Element[], rules: Rules, note: Note): Key {
  const [first] = responses
  if (/^(calculated|file_upload|hot_spot|categorization)/.test(type)) return unknownKind(type)
  if (/essay/.test(type)) return { kind: 'essay' }
  if (!first || /^(text_only|stimulus)/i.test(type)) return { kind: 'passage' }
  if (/ordered/i.test(first.attribs.rcardinality ?? '')) {
    const labels = allIn(first, 'response_label')
    const { tests } = rules.rules.find(({ credit }) => credit === 1) ?? skip(NO_KEY)
    note(BY_NEIGHBOURS)
    return {
      kind: 'order',
      items: tests.map((test) =>
        materialOf(labels.find((label) => identOf(label) === textOf(test)) ?? skip(NO_KEY)),
      ),
    }
  }
  const hasStems =
    responses.length > 1 &&
    responses.every((each) => allIn(each, 'render_choice').length > 0 && materialOf(each))
  if (type === 'matching_question' || hasStems) {
    const pairs = responses.flatMap((response) => {
      const { options } = choiceOf(response, rules, false)
      const best = Math.max(0, ...options.map(({ credit }) => credit)) || skip(NO_KEY)
      const right = options.find(({ credit }) => credit === best)
      return options.map((option) => ({
        stem: option === right ? materialOf(response) : '',
        option: option.html,
      }))
    })
    return { kind: 'match', pairs }
  }
  if (responses.length > 1 || allIn(first, /^render_(hotspot|slider|extension)$/).length > 0)
    return unknownKind(type || first.name)
  if (allIn(first, 'render_choice').length > 0) return choiceOf(first, rules, true)
  const isNumeric =
    nameOf(first) === 'response_num' ||
    /decimal|integer/i.test(allIn(first, 'render_fib')[0]?.attribs.fibtype ?? '')
  const key = typedOf(rules, isNumeric || type === 'numerical_question', note)
  return !type && 'accepted' in key && key.accepted.length === 0 ? { kind: 'essay' } : key
}

function readItem(item: Element, note: Note): ReadQuestion {
  assertWhole(item)
  const type = fieldOf(item, 'question_type') || fieldOf(item, 'cc_profile')
  const presentation = childOf(item, 'presentation')
  const responses = allIn(presentation, /^response_(lid|str|num|xy|grp)$/)
  const rules = rulesOf(item)
  const isAskedInside = responses.length === 1 && !/^(matching|fill_in|multiple_drop)/.test(type)
  const around = materialOf(presentation)
  const text = around + (isAskedInside || !around ? materialOf(responses[0]) : '')
  const asked = /^(fill_in_multiple_blanks|multiple_dropdowns)/.test(type)
    ? readBlanks(text, responses, rules, type.startsWith('fill'))
    : { prompt: text, key: readKey(type, responses, rules, note) }

  const [general = '', onRight, onWrong] = ['general_fb', 'correct_fb', 'general_incorrect_fb'].map(
    (id) => rules.feedbackWith.get(id),
  )
  const { key } = asked
  const isSingle = key.kind === 'choice' && !key.several
  if (isSingle)
    for (const option of key.options)
      option.feedback += (option.credit > 0 ? onRight : onWrong) ?? ''
  const overall = isSingle
    ? []
    : [onRight && labelled('✓', onRight), onWrong && labelled('✗', onWrong)]
  const keepsFeedback = key.kind === 'choice' || key.kind === 'cloze'
  if (!keepsFeedback && [...rules.feedbackWith].some(([id, html]) => html && !OVERALL.test(id)))
    note(FEEDBACK_LOST)
  const points = fieldOf(item, 'points_possible') || fieldOf(item, 'cc_weighting')
  const shuffle = allIn(presentation, 'render_choice')[0]?.attribs.shuffle
  return {
    ...asked,
    points: points ? numberOf(points) : undefined,
    explanation: [general, ...overall].join(''),
    shuffle: shuffle ? /yes/i.test(shuffle) : undefined,
  }
}

/** `settings` is the assessment_meta.xml that Canvas puts beside a quiz. */
export function readCanvas(root: Element, settings?: Element): Bank {
  const [holder] = allIn(root, /^(assessment|objectbank)$/)
  const shuffles = textOf(childOf(settings, 'shuffle_answers'))
  const draws = allIn(root, 'selection_number').length > 0
  return {
    title: holder?.attribs.title ?? (fieldOf(holder, 'bank_title') || undefined),
    notes: draws
      ? [
          phrase(
            'It drew questions at random from a group. Here every question of the file is asked.',
          ),
        ]
      : [],
    entries: allIn(root, 'item').map((item) => ({
      name: item.attribs.title,
      read: (note) => ({ ...readItem(item, note), ...(shuffles === 'true' && { shuffle: true }) }),
    })),
  }
}
