import type { ReactElement } from 'react';
import { useServices } from '../../../components/hooks/useServices';
import { ENCODING_CHOICES, getEncodingLabel } from '../../../domain/formats/encodings';
import { FORMAT_CHOICES, getFormatLabel } from '../../../domain/formats/fileFormats';
import type { ReadResult } from '../../../domain/formats/types';
import { useColors } from '../../../theme/theme';
import { useImportState } from '../hooks/useImportState';
import { ChoiceRow } from './ChoiceRow';

const AUTOMATIC = { value: undefined, title: 'Automatic' };
const FORMAT_OPTIONS = [
  AUTOMATIC,
  ...FORMAT_CHOICES.map(({ value, label }) => ({ value, title: label })),
];
const ENCODING_OPTIONS = [
  AUTOMATIC,
  ...ENCODING_CHOICES.map(({ value, label }) => ({ value, title: label })),
];

/** The format and encoding overrides. `result` is absent when the file could not be read. */
export function ReadOptionRows({ result }: { readonly result?: ReadResult }): ReactElement {
  const { importer } = useServices();
  const colors = useColors();
  const readOptions = useImportState((state) => state.choices.readOptions);
  const format = readOptions.format ?? result?.format;
  const encoding = readOptions.encoding ?? result?.encoding;
  return (
    <>
      <ChoiceRow
        icon="file-cog"
        title="Format"
        valueLabel={format ? getFormatLabel(format) : AUTOMATIC.title}
        options={FORMAT_OPTIONS}
        selectedValue={readOptions.format}
        // The columns and the swap that were chosen for another format do not carry over.
        onSelect={(value) =>
          importer.updateChoices({ readOptions: { format: value, encoding: readOptions.encoding } })
        }
      />
      {(!result || encoding !== undefined) && (
        <ChoiceRow
          icon="translate"
          iconColor={colors.violet}
          title="Encoding"
          valueLabel={encoding === undefined ? AUTOMATIC.title : getEncodingLabel(encoding)}
          options={ENCODING_OPTIONS}
          selectedValue={readOptions.encoding}
          onSelect={(value) =>
            importer.updateChoices({ readOptions: { ...readOptions, encoding: value } })
          }
        />
      )}
    </>
  );
}
