import type { TileId } from '../../../src/domain/map/tiles';
import { encodePng } from './encodePng';
import { computeNoise, hashCell, sampleField } from './noiseField';

// Jest's sandbox makes each lookup of a global slow, and these run several times per pixel.
const { abs, floor, max, min, round } = Math;

const SIDE = 256;
const SAMPLE_STEP = 4;
/** The town is laid out for this level. Tiles further in magnify it; tiles further out repeat it. */
const TOWN_LEVEL = 14;
const BLOCK_SIZE = 30;
const BLOCKS_PER_AVENUE = 5;
const BLOCKS_PER_MOTORWAY = 15;
const GRID_ANGLE = 0.45;

const COLORS = {
  land: 0xf3f1ec,
  block: 0xebe8e1,
  park: 0xcde8c9,
  water: 0xa9d4ee,
  road: 0xffffff,
  roadEdge: 0xd9d6d0,
  motorway: 0xfde3a0,
  motorwayEdge: 0xe9c06a,
};

/** Draws one PNG tile of an endless invented town. Neighbouring tiles join without a seam. */
export function drawStreetTile({ z, x: tileX, y: tileY }: TileId): Uint8Array {
  const scale = 2 ** max(0, z - TOWN_LEVEL);
  const hasStreets = z >= TOWN_LEVEL - 2;
  const createField = (field: (x: number, y: number) => number): typeof field =>
    sampleField(SIDE, SAMPLE_STEP, (x, y) =>
      field((tileX * SIDE + x) / scale, (tileY * SIDE + y) / scale),
    );

  // Positions in a rotated and gently bent street grid, in blocks.
  const [cosine, sine] = [Math.cos(GRID_ANGLE), Math.sin(GRID_ANGLE)];
  const getColumn = createField((x, y) => (x * cosine + y * sine + getBend(x, y, 1)) / BLOCK_SIZE);
  const getRow = createField((x, y) => (y * cosine - x * sine + getBend(x, y, 2)) / BLOCK_SIZE);
  const getWaterDepth = createField(computeWaterDepth);
  const getParkDepth = createField((x, y) => (computeRoughNoise(x / 150, y / 150, 5) - 0.2) * 200);
  const blockPixels = BLOCK_SIZE * scale;
  const roadScale = Math.sqrt(scale) * (hasStreets ? 1 : 0.55);

  return encodePng(SIDE, (x, y) => {
    const column = getColumn(x, y);
    const row = getRow(x, y);

    let color = COLORS.land;
    if (hasStreets) {
      if (hashCell(floor(column), floor(row), 9) < 0.45) color = COLORS.block;
      const streetDistance = measureStreetDistance(column, row) * blockPixels;
      color = mixColors(color, COLORS.roadEdge, 0.6 * clamp(2.2 * roadScale - streetDistance));
      color = mixColors(color, COLORS.road, 1.6 * roadScale - streetDistance);
    }
    color = mixColors(color, COLORS.park, getParkDepth(x, y) * scale);
    color = mixColors(color, COLORS.water, getWaterDepth(x, y) * scale);

    const avenueDistance = measureGridDistance(column, row, BLOCKS_PER_AVENUE) * blockPixels;
    const motorwayDistance = measureGridDistance(column, row, BLOCKS_PER_MOTORWAY) * blockPixels;
    color = mixColors(color, COLORS.roadEdge, 3.8 * roadScale - avenueDistance);
    color = mixColors(color, COLORS.road, 2.9 * roadScale - avenueDistance);
    color = mixColors(color, COLORS.motorwayEdge, 5 * roadScale - motorwayDistance);
    return mixColors(color, COLORS.motorway, 4 * roadScale - motorwayDistance);
  });
}

function getBend(x: number, y: number, seed: number): number {
  return 130 * computeNoise(x / 420, y / 420, seed) + 22 * computeNoise(x / 130, y / 130, seed + 2);
}

function computeRoughNoise(x: number, y: number, seed: number): number {
  return computeNoise(x, y, seed) + 0.25 * computeNoise(x * 3.1, y * 3.1, seed + 1);
}

/** About the distance to the shore in pixels, positive in a river or a lake. */
function computeWaterDepth(x: number, y: number): number {
  const riverPosition = y + 0.35 * x + 420 * computeRoughNoise(x / 380, y / 900, 7);
  const riverDepth = 13 - measureLineDistance(riverPosition, 760);
  return max(riverDepth, (computeRoughNoise(x / 230, y / 230, 11) - 0.4) * 260);
}

/** The distance to the nearest side street, in blocks. Some sides of a block have no street. */
function measureStreetDistance(column: number, row: number): number {
  const hasColumnStreet = hashCell(round(column), floor(row), 3) < 0.72;
  const hasRowStreet = hashCell(floor(column), round(row), 4) < 0.8;
  return min(
    hasColumnStreet ? measureLineDistance(column, 1) : 1,
    hasRowStreet ? measureLineDistance(row, 1) : 1,
  );
}

function measureGridDistance(column: number, row: number, spacing: number): number {
  return min(measureLineDistance(column, spacing), measureLineDistance(row, spacing));
}

function measureLineDistance(position: number, spacing: number): number {
  return abs(position - round(position / spacing) * spacing);
}

function clamp(coverage: number): number {
  return max(0, min(1, coverage));
}

/** Paints `overlay` over `base`. A `coverage` between 0 and 1 smooths the edge of a shape. */
function mixColors(base: number, overlay: number, coverage: number): number {
  if (coverage <= 0) return base;
  if (coverage >= 1) return overlay;
  const red = (base & 0xff0000) * (1 - coverage) + (overlay & 0xff0000) * coverage;
  const green = (base & 0xff00) * (1 - coverage) + (overlay & 0xff00) * coverage;
  const blue = (base & 0xff) * (1 - coverage) + (overlay & 0xff) * coverage;
  return (red & 0xff0000) | (green & 0xff00) | (blue & 0xff);
}
