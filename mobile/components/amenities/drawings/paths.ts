type Grid = {
  x: number
  y: number
  cellWidth: number
  cellHeight: number
  gap: number
  columnCount?: number
  rowCount?: number
  includesCell?: (column: number, row: number) => boolean
}

/** Returns a grid of rectangles as one SVG path, which is one native view however many cells. */
export function createGridPath(grid: Grid): string {
  const { x, y, cellWidth, cellHeight, gap, columnCount = 1, rowCount = 1, includesCell } = grid
  let path = ''
  for (let row = 0; row < rowCount; row++) {
    for (let column = 0; column < columnCount; column++) {
      if (includesCell && !includesCell(column, row)) continue
      const left = x + column * (cellWidth + gap)
      const top = y + row * (cellHeight + gap)
      path += `M${left} ${top}h${cellWidth}v${cellHeight}h-${cellWidth}z`
    }
  }
  return path
}

/** Selects about a third of a grid's cells, in a fixed pattern that looks irregular. */
export function isScatteredCell(column: number, row: number): boolean {
  return (column * column * 3 + row * row * 5 + column * row + row) % 7 < 2
}
