const SHOWN_BY_BROWSERS =
  /^((video|audio)\/[\w.-]+|image\/(png|jpeg|gif|webp|avif)|text\/plain|application\/pdf)$/

const OPENED_BY_APPS =
  /^(text\/csv|image\/hei[cf]|application\/(zip|rtf|msword|epub\+zip|vnd\.(ms-|oasis\.opendocument\.|openxmlformats-officedocument\.)[\w.-]+))$/

/** Whether a browser can show it, and cannot run it. */
export const isShownByBrowsers = (contentType: string) => SHOWN_BY_BROWSERS.test(contentType)

/** Any type not known to be harmless, such as HTML or SVG, is served and stored as plain bytes. */
export function harmlessContentType(declared: string) {
  const type = declared.replace(/;.*/s, '').trim().toLowerCase()
  return isShownByBrowsers(type) || OPENED_BY_APPS.test(type) ? type : 'application/octet-stream'
}
