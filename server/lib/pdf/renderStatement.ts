import { buffer } from 'node:stream/consumers'

import type { Locale } from '@oriel/contract/fields'

import type { FONTS } from './fonts'

type LabelledValue = [label: string, value: string]
type Row = { description: string; detail: string; rate: string; amount: string }

/** The formatted content of an invoice, a credit note or a receipt. */
export type Statement = {
  locale: Locale
  brand: string
  title: string
  senderLine: string
  recipient: { name: string; details: string }
  facts: LabelledValue[]
  headings: Omit<Row, 'detail'>
  rows: Row[]
  subtotals: LabelledValue[]
  total: LabelledValue
  note: string
  /** Repeated at the bottom of every page. */
  footerColumns: string[]
}

type Pdf = PDFKit.PDFDocument
type TextStyle = { font: keyof typeof FONTS; size: number; color: string }
type Column = { x: number; width: number; align?: 'right' }
type Cell = [text: string, style: TextStyle, column: Column]

const COLORS = {
  text: '#1c1f2a',
  muted: '#626878',
  line: '#e4e6eb',
  soft: '#f4f5f7',
  brass: '#86672a'
}

const STYLES = {
  title: { font: 'semibold', size: 20, color: COLORS.text },
  large: { font: 'semibold', size: 13, color: COLORS.text },
  strong: { font: 'semibold', size: 10, color: COLORS.text },
  body: { font: 'regular', size: 10, color: COLORS.text },
  label: { font: 'regular', size: 10, color: COLORS.muted },
  small: { font: 'regular', size: 8, color: COLORS.muted }
} satisfies Record<string, TextStyle>

// In points, on an A4 page of 595 by 842.
const MARGIN = 56
const CONTENT_WIDTH = 483
const FOOTER_BOTTOM = 800
const FOOTER_COLUMN_WIDTH = 200

const COLUMNS = {
  full: { x: MARGIN, width: CONTENT_WIDTH },
  recipient: { x: MARGIN, width: 230 },
  factLabel: { x: 310, width: 92 },
  factValue: { x: 402, width: 137, align: 'right' },
  description: { x: MARGIN, width: 310 },
  rate: { x: 372, width: 50, align: 'right' },
  totalLabel: { x: 240, width: 182 },
  amount: { x: 422, width: 117, align: 'right' },
  note: { x: MARGIN + 14, width: CONTENT_WIDTH - 28 }
} satisfies Record<string, Column>

function measureCell(pdf: Pdf, [text, style, { width }]: Cell): number {
  return pdf.font(style.font).fontSize(style.size).heightOfString(text, { width, lineGap: 2 })
}

/** Draws `cells` side by side from `top`, and returns the bottom of the tallest. */
function drawCells(pdf: Pdf, top: number, ...cells: Cell[]): number {
  for (const [text, style, { x, width, align }] of cells) {
    pdf.font(style.font).fontSize(style.size).fillColor(style.color)
    pdf.text(text, x, top, { width, align, lineGap: 2 })
  }
  return top + Math.max(...cells.map((cell) => measureCell(pdf, cell)))
}

function drawRule(pdf: Pdf, y: number, color: string, x = MARGIN): void {
  pdf.rect(x, y, MARGIN + CONTENT_WIDTH - x, 0.6).fill(color)
}

function drawLetterhead(pdf: Pdf, statement: Statement): number {
  const { brand, senderLine, recipient, facts, title } = statement
  pdf.rect(MARGIN, MARGIN - 10, 28, 2.5).fill(COLORS.brass)
  const top = drawCells(pdf, MARGIN, [brand, STYLES.large, COLUMNS.full]) + 56

  let addressY = drawCells(pdf, top, [senderLine, STYLES.small, COLUMNS.recipient]) + 8
  addressY = drawCells(pdf, addressY, [recipient.name, STYLES.strong, COLUMNS.recipient])
  addressY = drawCells(pdf, addressY, [recipient.details, STYLES.body, COLUMNS.recipient])

  let factsY = top
  for (const [label, value] of facts) {
    const labelCell: Cell = [label, STYLES.label, COLUMNS.factLabel]
    factsY = drawCells(pdf, factsY, labelCell, [value, STYLES.body, COLUMNS.factValue]) + 4
  }
  return drawCells(pdf, Math.max(addressY, factsY) + 48, [title, STYLES.title, COLUMNS.full]) + 20
}

function drawHeadings(pdf: Pdf, top: number, { headings }: Statement): number {
  const bottom = drawCells(
    pdf,
    top,
    [headings.description, STYLES.small, COLUMNS.description],
    [headings.rate, STYLES.small, COLUMNS.rate],
    [headings.amount, STYLES.small, COLUMNS.amount]
  )
  drawRule(pdf, bottom + 4, COLORS.text)
  return bottom + 14
}

function drawRows(pdf: Pdf, top: number, statement: Statement, contentBottom: number): number {
  let y = drawHeadings(pdf, top, statement)
  for (const row of statement.rows) {
    const description: Cell = [row.description, STYLES.strong, COLUMNS.description]
    const detail: Cell = [row.detail, STYLES.small, COLUMNS.description]
    if (y + measureCell(pdf, description) + measureCell(pdf, detail) > contentBottom) {
      y = drawHeadings(pdf.addPage(), MARGIN, statement)
    }
    const rate: Cell = [row.rate, STYLES.label, COLUMNS.rate]
    y = drawCells(pdf, y, description, rate, [row.amount, STYLES.body, COLUMNS.amount])
    y = drawCells(pdf, y, detail)
    drawRule(pdf, y + 6, COLORS.line)
    y += 15
  }
  return y
}

function drawTotals(pdf: Pdf, top: number, statement: Statement, contentBottom: number): void {
  const { subtotals, total, note } = statement
  let y = top
  function reserveHeight(height: number): void {
    if (y + height <= contentBottom) return
    pdf.addPage()
    y = MARGIN
  }

  for (const [label, value] of subtotals) {
    reserveHeight(80)
    const labelCell: Cell = [label, STYLES.label, COLUMNS.totalLabel]
    y = drawCells(pdf, y + 4, labelCell, [value, STYLES.body, COLUMNS.amount])
  }
  if (subtotals.length > 0) drawRule(pdf, y + 6, COLORS.text, COLUMNS.totalLabel.x)
  const totalLabel: Cell = [total[0], STYLES.large, COLUMNS.totalLabel]
  y = drawCells(pdf, y + 14, totalLabel, [total[1], STYLES.large, COLUMNS.amount]) + 28

  const noteCell: Cell = [note, STYLES.body, COLUMNS.note]
  const noteHeight = measureCell(pdf, noteCell) + 24
  reserveHeight(noteHeight)
  pdf.roundedRect(MARGIN, y, CONTENT_WIDTH, noteHeight, 8).fill(COLORS.soft)
  drawCells(pdf, y + 13, noteCell)
}

export async function renderStatement(statement: Statement): Promise<Buffer> {
  // Loaded on first use, to keep the idle server small.
  const { default: PdfDocument } = await import('pdfkit')
  const { FONTS } = await import('./fonts')
  const pdf = new PdfDocument({
    size: 'A4',
    margin: 0,
    bufferPages: true,
    lang: statement.locale,
    info: { Title: statement.title, Author: statement.brand }
  })
  for (const [name, font] of Object.entries(FONTS)) pdf.registerFont(name, font)

  const footerCells = statement.footerColumns.map((text, index): Cell => [
    text,
    STYLES.small,
    { x: MARGIN + index * (FOOTER_COLUMN_WIDTH + 16), width: FOOTER_COLUMN_WIDTH }
  ])
  const footerTop = FOOTER_BOTTOM - Math.max(...footerCells.map((cell) => measureCell(pdf, cell)))
  const contentBottom = footerTop - 32
  const rowsBottom = drawRows(pdf, drawLetterhead(pdf, statement), statement, contentBottom)
  drawTotals(pdf, rowsBottom, statement, contentBottom)

  const pageCount = pdf.bufferedPageRange().count
  for (let index = 0; index < pageCount; index++) {
    pdf.switchToPage(index)
    drawRule(pdf, footerTop - 10, COLORS.line)
    const pageNumber: Cell = [`${index + 1} / ${pageCount}`, STYLES.small, COLUMNS.amount]
    drawCells(pdf, footerTop, ...footerCells, pageNumber)
  }
  pdf.end()
  return buffer(pdf)
}
