import { applyOpacity, DARK_COLORS, LIGHT_COLORS } from '../../src/theme/colors';

/** All artwork uses a square of this size, in SVG user units. */
const CANVAS_SIZE = 1024;
const CENTER = CANVAS_SIZE / 2;

/** The car's position: the apex of the cone and the centre of the rings. */
const APEX = { x: CENTER, y: 700 };
const CONE_RADIUS = 550;
const POINT_DISTANCE = 375;
const CONE_HALF_ANGLE_DEG = 42;
const POINT = { ...getPolarPosition(POINT_DISTANCE, 15), radius: 66 };

const WHITE = LIGHT_COLORS.onColor;
const SKY_BLUE = '#2F7BFF';
const NAVY = '#0C1F5E';
const POINT_COLOR = '#FF6A3D';

const ARROW_PATH = `M ${APEX.x} ${APEX.y - 150} l 132 300 l -132 -66 l -132 66 Z`;

function getPolarPosition(radius: number, angleDeg: number): { x: number; y: number } {
  const angleRad = (angleDeg * Math.PI) / 180;
  return { x: APEX.x + radius * Math.sin(angleRad), y: APEX.y - radius * Math.cos(angleRad) };
}

function createArcPath(radius: number): string {
  const start = getPolarPosition(radius, -CONE_HALF_ANGLE_DEG);
  const end = getPolarPosition(radius, CONE_HALF_ANGLE_DEG);
  return `M ${start.x} ${start.y} A ${radius} ${radius} 0 0 1 ${end.x} ${end.y}`;
}

const CONE_PATH = `${createArcPath(CONE_RADIUS)} L ${APEX.x} ${APEX.y} Z`;

function drawArrow(): string {
  return `<path d="${ARROW_PATH}" fill="${WHITE}" stroke="${WHITE}" stroke-width="40" stroke-linejoin="round"/>`;
}

function drawLine(path: string, width: number): string {
  return `<path d="${path}" fill="none" stroke="${WHITE}" stroke-width="${width}" stroke-linecap="round"/>`;
}

function drawPoint(color: string, radius: number): string {
  return `<circle cx="${POINT.x}" cy="${POINT.y}" r="${radius}" fill="${color}"/>`;
}

export const BACKGROUND = `
  <linearGradient id="background" x2="0" y2="1">
    <stop stop-color="${SKY_BLUE}"/><stop offset="1" stop-color="${NAVY}"/>
  </linearGradient>
  <rect width="${CANVAS_SIZE}" height="${CANVAS_SIZE}" fill="url(#background)"/>`;

export const RINGS = [200, POINT_DISTANCE, CONE_RADIUS, 725]
  .map(
    (radius) =>
      `<circle cx="${APEX.x}" cy="${APEX.y}" r="${radius}" fill="none" stroke="${applyOpacity(WHITE, 0.13)}" stroke-width="7"/>`,
  )
  .join('');

/** The heading arrow, its radar cone, and a point inside the cone. */
export const MARK = `
  <radialGradient id="cone" gradientUnits="userSpaceOnUse" cx="${APEX.x}" cy="${APEX.y}" r="${CONE_RADIUS}">
    <stop offset="0.15" stop-color="${DARK_COLORS.accent}" stop-opacity="0.05"/>
    <stop offset="1" stop-color="#BFE3FF" stop-opacity="0.62"/>
  </radialGradient>
  <filter id="shadow" x="-50%" y="-50%" width="200%" height="200%">
    <feDropShadow dy="14" stdDeviation="16" flood-color="${NAVY}" flood-opacity="0.45"/>
  </filter>
  <path d="${CONE_PATH}" fill="url(#cone)"/>
  ${drawLine(createArcPath(CONE_RADIUS), 24)}
  <g opacity="0.55">${drawLine(createArcPath(POINT_DISTANCE), 18)}</g>
  ${drawPoint(applyOpacity(WHITE, 0.22), POINT.radius + 54)}
  <g filter="url(#shadow)">
    ${drawPoint(WHITE, POINT.radius + 18)}${drawPoint(POINT_COLOR, POINT.radius)}${drawArrow()}
  </g>`;

/** `MARK` for the places where the system uses only the alpha channel. */
export const SILHOUETTE = `
  ${drawLine(createArcPath(CONE_RADIUS), 60)}${drawLine(createArcPath(POINT_DISTANCE), 44)}
  ${drawPoint(WHITE, POINT.radius + 18)}${drawArrow()}`;

export function scaleAroundCenter(artwork: string, scale: number): string {
  return `<g transform-origin="${CENTER} ${CENTER}" transform="scale(${scale})">${artwork}</g>`;
}

export function clipToRoundedSquare(artwork: string): string {
  return `
    <clipPath id="corners"><rect width="${CANVAS_SIZE}" height="${CANVAS_SIZE}" rx="230"/></clipPath>
    <g clip-path="url(#corners)">${artwork}</g>`;
}

export function createSvg(artwork: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}">${artwork}</svg>`;
}
