import { accented, LANGUAGE_NAMES, readableText } from '@hybrid-school/core'
import { expect, type Page, type Response } from '@playwright/test'

/** Finds these English words whether they come from the catalogue, and so are accented, or not. */
export function inEitherLocale(words: string | RegExp) {
  const { source, ignoreCase } =
    typeof words === 'string' ? new RegExp(words.replace(/[^\w ]/g, '\\$&'), 'i') : words
  const spellings = (letter: string) => {
    const plain = ignoreCase ? letter.toLowerCase() + letter.toUpperCase() : letter
    return `[${plain}${accented(plain)}]`
  }
  return new RegExp(source.replace(/(?<!\\)[a-z]/gi, spellings))
}

/** The fields of the server's replies that hold what somebody typed. */
const TYPED_FIELDS = new Set([
  ...['displayName', 'name', 'names', 'email', 'ownerName', 'teacherName', 'issuedByName'],
  ...['studentName', 'language', 'timeZone'],
  ...['networkName', 'schoolName', 'school', 'groupName', 'groups', 'gradeLevel'],
  ...['title', 'description', 'subject', 'subjects', 'topic', 'topics', 'remedialTopic'],
  ...['stems', 'unit', 'explanation', 'optionFeedback', 'alternatives'],
  ...['html', 'text', 'excerpt', 'prompt', 'options', 'modelAnswer', 'term', 'filename'],
  // A typed formula, read aloud. That is in English alone.
  'spoken',
])

/** Rich text is shown in runs between its tags and gaps, and in lists as its plain words. */
const runsOf = (text: string) =>
  [text, readableText(text, 'html')].flatMap((form) => form.split(/<[^>]+>|\n|\[\[\d+\]\]/))

function typedIn(value: unknown, field = ''): string[] {
  if (typeof value === 'string') return TYPED_FIELDS.has(field) ? runsOf(value) : []
  if (Array.isArray(value)) return value.flatMap((item) => typedIn(item, field))
  // The record of changes lists names by id.
  return Object.entries(value ?? {}).flatMap(([name, inner]) =>
    typedIn(inner, field === 'names' ? field : name),
  )
}

/** Runs in the page: everything on it that can be read or heard. */
function textsOnPage() {
  const spoken = ['aria-label', 'aria-valuetext', 'placeholder', 'alt', 'title']
  const shown = [...document.body.querySelectorAll('*')].filter((element) =>
    (element.closest('select') ?? element).checkVisibility(),
  )
  const texts = shown.flatMap((element) => [
    ...(element.closest('[aria-hidden=true]') ? [] : spoken).map(
      (name) => element.getAttribute(name) ?? '',
    ),
    [...element.childNodes].map((node) => (node instanceof Text ? node.data : ' ')).join(''),
  ])
  return [...new Set([document.title, ...texts])]
}

/** One letter alone names an option or a button of the editor, in any language. */
const PLAIN_WORD = /[a-z]{2}/i

/** The words beside a gap, where its label has an ellipsis for the rest, and an excerpt's last line. */
const CUT_SHORT = /(?<=____)[^…_]+(?=…)|(?<=…)[^…_]+(?=____)|(?<=\n).+$/g

/** The browser forgets a reply when the page moves on, but the app may have kept it. */
const bodyOf = (response: Response): Promise<unknown> =>
  response.json().catch(async () => {
    const request = response.request()
    const onlyReads = request.method() === 'GET' || request.url().endsWith('/formulae')
    if (!onlyReads) return null
    return (await request.frame().page().request.fetch(request)).json()
  })

/** Reads pages in the pseudo-locale, where any plain word that no user typed has missed the catalogue. */
export class StrayWords {
  private readonly typed = new Set(['.pdf', ...Object.values(LANGUAGE_NAMES)])
  private readonly learning: Promise<void>[] = []

  /** Learns users' text from what the server sends to this page. */
  constructor(private readonly page: Page) {
    page.on('response', (response) => {
      if (!response.headers()['content-type']?.includes('application/json')) return
      const reply = bodyOf(response).catch(() => null)
      this.learning.push(reply.then((body) => this.allow(...typedIn(body))))
    })
  }

  private allow(...texts: string[]) {
    for (const text of texts) {
      if (!PLAIN_WORD.test(text)) continue
      const asFileName = text.replaceAll(' ', '-')
      const asNextYearsGroup = text.replace(/\d+/, (number) => String(Number(number) + 1))
      this.typed.add(text.trim()).add(asFileName).add(asNextYearsGroup)
    }
  }

  private async find() {
    // The page first: all that it shows has been sent by then.
    const texts = await this.page.evaluate(textsOnPage)
    await Promise.all(this.learning.splice(0))
    const longestFirst = [...this.typed].sort((a, b) => b.length - a.length)
    const unlessTyped = (part: string) =>
      longestFirst.some((typed) => typed.includes(part.trim())) ? ' ' : part
    const withoutTyped = (text: string) =>
      longestFirst.reduce(
        (rest, typed) => rest.replaceAll(typed, ' '),
        text.replace(CUT_SHORT, unlessTyped),
      )
    return texts.filter((text) => PLAIN_WORD.test(withoutTyped(text)))
  }

  /** Lets the test go on, so that one run lists the strays of every screen. */
  async expectNone(screen: string) {
    expect.soft(await this.find(), `plain English on ${screen}`).toEqual([])
  }
}
