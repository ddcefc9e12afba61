import {clamp, lerp} from './math.js';
import {SUPERSAMPLING} from './Raster.js';

const COARSEST_SIZE = 24;
const FINEST_ITERATION_COUNT = 32;
const OVER_RELAXATION = 1.5;

/**
 * Returns the height of a membrane inflated inside `mask`, in image pixels.
 * It solves the screened Poisson equation ∇²u − u / bevel² = −2 and takes √u, which gives a strip a
 * circular cross-section (Sýkora et al., "Ink-and-Ray"). The top flattens beyond `bevel` from the edge.
 */
export function inflateMask(raster, mask, bevel) {
  const screening = 1 / (bevel * SUPERSAMPLING) ** 2;
  const solution = solveGrid({...raster, mask}, 1, screening);
  return raster
    .blur(solution, 0.5)
    .map(value => Math.sqrt(Math.max(value, 0)) / SUPERSAMPLING);
}

/** Cascadic multigrid: the solution of a grid of half the size is the first estimate. */
function solveGrid(grid, cellSize, screening) {
  const {width, height, mask} = grid;
  let solution = new Float32Array(mask.length);
  if (Math.min(width, height) > COARSEST_SIZE) {
    const coarseGrid = downsampleGrid(grid);
    const coarseSolution = solveGrid(coarseGrid, cellSize * 2, screening);
    solution = mask.map(
      (isInside, index) =>
        isInside &&
        sampleBilinear(
          coarseSolution,
          coarseGrid,
          (index % width) / 2,
          Math.floor(index / width) / 2,
        ),
    );
  }

  const source = 2 * cellSize ** 2;
  const divisor = 4 + screening * cellSize ** 2;
  for (let pass = 0; pass < FINEST_ITERATION_COUNT * cellSize ** 1.5; pass++) {
    for (let index = width; index < (height - 1) * width; index++) {
      if (mask[index]) {
        const neighborSum =
          solution[index - 1] +
          solution[index + 1] +
          solution[index - width] +
          solution[index + width];
        const estimate = (neighborSum + source) / divisor;
        solution[index] += OVER_RELAXATION * (estimate - solution[index]);
      }
    }
  }
  return solution;
}

function downsampleGrid(grid) {
  const width = Math.ceil(grid.width / 2);
  const height = Math.ceil(grid.height / 2);
  const mask = new Float32Array(width * height);
  for (let row = 1; row < height - 1; row++) {
    for (let column = 1; column < width - 1; column++) {
      mask[row * width + column] = grid.mask[2 * (row * grid.width + column)];
    }
  }
  return {width, height, mask};
}

function sampleBilinear(buffer, {width, height}, x, y) {
  const column = clamp(Math.floor(x), 0, width - 2);
  const row = clamp(Math.floor(y), 0, height - 2);
  const index = row * width + column;
  return lerp(
    lerp(buffer[index], buffer[index + 1], x - column),
    lerp(buffer[index + width], buffer[index + width + 1], x - column),
    y - row,
  );
}
