import type { Units } from '../../model/settings';
import { findFieldIndex, normalizeFieldName } from '../fieldNames';
import type { PointEntry } from '../PointCollector';
import {
  appendExtra,
  findSpeedUnits,
  parseDirection,
  parseSpeedLimit,
  type SpeedLimit,
} from '../pointFields';
import { findChildren, getChildText, getText, type XmlElement } from './xmlElements';

const DATA_ROLES = ['speedLimit', 'direction', 'directionType'] as const;

type ExtendedData = Pick<PointEntry, 'extra' | 'speedLimit' | 'direction'>;

interface DataField {
  readonly name: string;
  readonly value: string;
}

interface FieldMeaning {
  readonly role?: (typeof DATA_ROLES)[number];
  readonly units?: Units;
}

/** Fields are recognised by name like table columns, and the others are joined into `extra`. */
export function createExtendedDataReader(): (placemark: XmlElement) => ExtendedData {
  const meaningByName = new Map<string, FieldMeaning>();
  const getMeaning = (name: string): FieldMeaning => {
    const meaning = meaningByName.get(name) ?? detectMeaning(name);
    meaningByName.set(name, meaning);
    return meaning;
  };

  return (placemark) => {
    const fields = listFields(placemark);
    if (fields.length === 0) return {};
    let extra = '';
    let speedLimit: SpeedLimit | undefined;
    let directionText = '';
    let directionType = '';

    for (const { name, value } of fields) {
      const { role, units } = getMeaning(name);
      const limit = role === 'speedLimit' ? parseSpeedLimit(value, units) : undefined;
      if (limit && !speedLimit) speedLimit = limit;
      else if (role === 'direction' && directionText === '') directionText = value;
      else if (role === 'directionType') directionType = value;
      else extra = appendExtra(extra, value);
    }
    const direction = parseDirection(directionText, directionType);
    return { extra: direction ? extra : appendExtra(extra, directionText), speedLimit, direction };
  };
}

function detectMeaning(name: string): FieldMeaning {
  const names = [normalizeFieldName(name)];
  const role = DATA_ROLES.find((candidate) => findFieldIndex(names, candidate) !== undefined);
  return { role, units: findSpeedUnits(name) };
}

function listFields(placemark: XmlElement): DataField[] {
  const fields: DataField[] = [];
  for (const data of findChildren(placemark, 'Data')) {
    fields.push({ name: data.attributes?.name ?? '', value: getChildText(data, 'value') });
  }
  for (const data of findChildren(placemark, 'SimpleData')) {
    fields.push({ name: data.attributes?.name ?? '', value: getText(data) });
  }
  return fields;
}
