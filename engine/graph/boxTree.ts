// An R-tree with no pointers. Items are numbered so that neighbours lie close together, and box `i`
// of a level covers entries `i * FAN_OUT` onwards of the level below. Damaged data can't loop it.
// A box is south, west, north, east: given in millionths of a degree, and kept in cells.

const FAN_OUT = 8;

/** Cells of 14 m, counted from 20° N, 116° E, reach over all the regions in 16 bits. */
const CELL_UNITS = 128;
const GRID_ORIGIN = [20e6, 116e6];

/** The row (axis 0) or column (axis 1) of the grid that a coordinate lies in. */
function cellOf(units: number, axis: number): number {
  return Math.min(Math.max(Math.floor((units - GRID_ORIGIN[axis]) / CELL_UNITS), 0), 0xffff);
}

/** The number of entries on each level, from the items themselves up to the root. */
function levelSizes(itemCount: number): number[] {
  const sizes = [itemCount];
  do sizes.push(Math.ceil(sizes[sizes.length - 1] / FAN_OUT));
  while (sizes[sizes.length - 1] > 1);
  return sizes;
}

/** The levels above the items, lowest first. The items' own boxes are not kept. */
export function packBoxTree(itemBoxes: ArrayLike<number>): number[] {
  const levels: number[][] = [];
  let below = itemBoxes;
  for (const size of levelSizes(itemBoxes.length / 4).slice(1)) {
    const level = new Array<number>(size * 4);
    for (let i = 0; i < below.length; i++) {
      const at = Math.floor(i / 4 / FAN_OUT) * 4 + (i % 4);
      level[at] = (i % 4 < 2 ? Math.min : Math.max)(level[at] ?? below[i], below[i]);
    }
    levels.push(level);
    below = level;
  }
  return levels.flat().map((units, i) => cellOf(units, i % 2));
}

/**
 * Gives a search for the items that may lie within `reach` of a point, all in millionths of a
 * degree. `lonScale` is the length of a degree of longitude over one of latitude.
 */
export function openBoxTree(tree: Uint16Array, itemCount: number) {
  const sizes = levelSizes(itemCount);
  const starts = [0, 0];
  for (let level = 1; level < sizes.length; level++) starts.push(starts[level] + sizes[level] * 4);

  return (lat: number, lon: number, lonScale: number, reach: number): number[] => {
    const row = (lat - GRID_ORIGIN[0]) / CELL_UNITS;
    const column = (lon - GRID_ORIGIN[1]) / CELL_UNITS;
    const cells = reach / CELL_UNITS;
    let open = [0];
    for (let level = sizes.length - 1; level > 0; level--) {
      const next: number[] = [];
      for (let i = 0; i < open.length; i++) {
        const at = starts[level] + open[i] * 4;
        const y = row < tree[at] ? tree[at] - row : row - tree[at + 2] - 1;
        if (!(y <= cells)) continue;
        const x =
          (column < tree[at + 1] ? tree[at + 1] - column : column - tree[at + 3] - 1) * lonScale;
        if (x > cells || (x > 0 && y > 0 && x * x + y * y > cells * cells)) continue;
        const end = Math.min((open[i] + 1) * FAN_OUT, sizes[level - 1]);
        for (let child = open[i] * FAN_OUT; child < end; child++) next.push(child);
      }
      open = next;
    }
    return open;
  };
}
