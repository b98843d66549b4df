// Draws every picture in app/assets and app/public from one shape: `npm run icons -w app`.
import { chromium } from '@playwright/test'
import process from 'node:process'
import { fileURLToPath, URL } from 'node:url'

const NAVY = '#07152D'
const ORANGE = '#F36C21'

/** A graduate's cap on a 100-unit square, scaled about its middle. */
const cap = (color, scale) => `
  <g transform="translate(50 50) scale(${scale}) translate(-50 -50)" fill="${color}" stroke="${color}"
     stroke-width="4" stroke-linejoin="round" stroke-linecap="round">
    <path d="M50 22 88 41 50 60 12 41Z"/>
    <path d="M27 58 50 69.5 73 58V68Q50 88 27 68Z"/>
    <path d="M88 41V66" fill="none"/>
  </g>`
const tile = (corner) => `<rect width="100" height="100" rx="${corner}" fill="${NAVY}"/>`

const PICTURES = [
  ['assets/icon.png', 1024, tile(0) + cap(ORANGE, 0.7)],
  ['assets/adaptive-icon.png', 1024, cap(ORANGE, 0.55)],
  ['assets/splash.png', 480, tile(32) + cap(ORANGE, 0.62)],
  ['assets/favicon.png', 96, tile(24) + cap(ORANGE, 0.9)],
  ['assets/notification-icon.png', 96, cap('white', 1)],
  ['public/icon-512.png', 512, tile(0) + cap(ORANGE, 0.66)],
]

const browser = await chromium.launch({
  executablePath: process.env.CHROMIUM ?? '/usr/bin/chromium',
})
for (const [file, size, drawing] of PICTURES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } })
  await page.setContent(
    `<body style="margin:0"><svg viewBox="0 0 100 100" style="display:block">${drawing}</svg>`,
  )
  await page.screenshot({
    path: fileURLToPath(new URL(`../${file}`, import.meta.url)),
    omitBackground: true,
  })
}
await browser.close()
