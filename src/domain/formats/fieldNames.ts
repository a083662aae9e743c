import { foldText } from '../text/foldText';
import type { ColumnMapping } from './types';

export type FieldRole = keyof ColumnMapping;

const DESCRIPTION =
  /^(s )?(desc|descr|description|descripcion|descrizione|descricao|beschreibung|omschrijving|opis)$/;

/** Per role, the patterns for a normalised field name, best first. */
const PATTERNS_BY_ROLE: Readonly<Record<FieldRole, readonly RegExp[]>> = {
  lon: [
    /^(lon|lng|long|longitude?)$/,
    /\b(lon|lng|longitud(e|ine)?|la(e)?ngengrad|lengtegraad|boylam)\b|до[лв]гота|[經经経]度/,
    /\blong( (deg|dd|wgs).*)?$|^(gps|geo|wgs|dec|.)?(lon|lng|long|longitude?)(dd|deg|dec|wgs)?$/,
    // These words also mean the length and the width of an object.
    /\b(la(e)?nge|dlugosc|delka|dlzka)\b/,
    /^((point|coord\w*|pos|gps|geo) )?x( ?coord\w*| wgs.*)?$|^east$/,
  ],
  lat: [
    /^(lat|latitude?)$/,
    /\b(lat|latitud(e|ine)?|breitengrad|breedtegraad|enlem)\b|широта|[緯纬]度/,
    /^(gps|geo|wgs|dec|.)?(lat|latitude?)(dd|deg|dec|wgs)?$/,
    /\b(breite|szerokosc|sirka)\b/,
    /^((point|coord\w*|pos|gps|geo) )?y( ?coord\w*| wgs.*)?$|^north$/,
  ],
  name: [
    /^((poi|point|camera|site|location|place|s) ?)?(name|nom|nombre|nome|naam|navn|namn|nazwa|nazev)$/,
    /^(title|label|titre|titel|libelle|bezeichnung|название|назва)$/,
    /^(address|adresse?|direccion|indirizzo|location|ubicacion|emplacement|standort|street|адреса?)$/,
    DESCRIPTION,
    /\bname$/,
  ],
  note: [DESCRIPTION, /^(notes?|comments?|cmt|remarks?|commentaire|kommentar|bemerkung)$/],
  speedLimit: [
    /^(speed ?limit|max ?speed|posted speed|limite?|vmax|vma|tempolimit)( (mph|km ?h|kph))?$/,
    /^(speed|tempo|geschwindigkeit|snelheid|velocidade?|velocita|vitesse)( (mph|km ?h|kph))?$/,
    /^(hastighet|fartsgrense|predkosc|rychlost|скорость|швидкість)( km ?h)?$/,
    /^vitesse (vehicules legers|limite|max)/,
  ],
  direction: [/^(direction|heading|bearing|azimuth?|richtung|dir)( deg(rees)?)?$/],
  directionType: [/^dir(ection)? ?type$/],
};

/** "fLat84" becomes "f lat 84", and "Speed_limit (km/h)" becomes "speed limit km h". */
export function normalizeFieldName(name: string): string {
  return foldText(name.replace(/[a-z](?=[A-Z])|[A-Za-z](?=\d)/g, '$& '))
    .replace(/[^a-z0-9\u0400-\u9fff]+/g, ' ')
    .trim();
}

/** Returns the index of the name in `normalizedNames` that fits `role` best. */
export function findFieldIndex(
  normalizedNames: readonly string[],
  role: FieldRole,
): number | undefined {
  for (const pattern of PATTERNS_BY_ROLE[role]) {
    const index = normalizedNames.findIndex((name) => pattern.test(name));
    if (index !== -1) return index;
  }
  return undefined;
}
