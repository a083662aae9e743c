import { useState, type ReactElement } from 'react';
import { ActionButton } from '../../../components/ActionButton';
import { OptionRow } from '../../../components/OptionRow';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { Sheet } from '../../../components/Sheet';
import { createSteps, SliderField } from '../../../components/SliderField';
import { SwitchRow } from '../../../components/SwitchRow';
import { PLAYBACK_SPEED_RANGE, type Category } from '../../../domain/model/category';
import { SOUND_IDS, SOUND_NAMES } from '../../../domain/model/sound';
import { useColors } from '../../../theme/theme';
import type { CategorySectionProps } from './CategorySectionProps';

/** Built in tenths, because repeated steps of 0.1 accumulate rounding errors. */
const PLAYBACK_SPEED_STEPS = createSteps(
  PLAYBACK_SPEED_RANGE.min * 10,
  PLAYBACK_SPEED_RANGE.max * 10,
  1,
).map((tenths) => tenths / 10);

export type SoundChanges = Partial<Pick<Category, 'soundId' | 'speed'>>;

interface SoundSectionProps extends CategorySectionProps {
  /** Plays the category's sound with `changes` applied. */
  readonly onPreviewSound: (changes: SoundChanges) => void;
}

export function SoundSection(props: SoundSectionProps): ReactElement {
  const { category, onChange, onPreviewSound } = props;
  const colors = useColors();
  const [isChoosingSound, setIsChoosingSound] = useState(false);
  const closeSheet = (): void => setIsChoosingSound(false);

  function changeSound(changes: SoundChanges): void {
    onChange(changes);
    onPreviewSound(changes);
  }

  return (
    <Section label="Sound">
      <Row
        title="Sound"
        value={SOUND_NAMES[category.soundId]}
        icon="music-note"
        onPress={() => setIsChoosingSound(true)}
      />
      <SliderField
        label="Playback speed"
        value={category.speed}
        steps={PLAYBACK_SPEED_STEPS}
        formatValue={(speed) => `${speed.toFixed(1)}×`}
        onChange={(speed) => changeSound({ speed })}
      />
      <SwitchRow
        title="Loop until passed"
        icon="repeat"
        iconColor={colors.warning}
        isOn={category.loop}
        onChange={(loop) => onChange({ loop })}
      />
      <SwitchRow
        title="Spoken alerts"
        subtitle="What, how far and the limit"
        icon="account-voice"
        iconColor={colors.violet}
        isOn={category.speak}
        onChange={(speak) => onChange({ speak })}
      />
      <SwitchRow
        title="Vibrate"
        icon="vibrate"
        iconColor={colors.success}
        isOn={category.vibrate}
        onChange={(vibrate) => onChange({ vibrate })}
      />
      <SwitchRow
        title="Mute"
        subtitle="No sound or speech"
        icon="volume-off"
        iconColor={colors.danger}
        isOn={category.mute}
        onChange={(mute) => onChange({ mute })}
      />
      {/* The sheet stays open after a choice, so that the user can compare sounds. */}
      {isChoosingSound && (
        <Sheet
          title="Choose a sound"
          onClose={closeSheet}
          footer={<ActionButton label="Done" onPress={closeSheet} />}
        >
          {SOUND_IDS.map((soundId) => (
            <OptionRow
              key={soundId}
              title={SOUND_NAMES[soundId]}
              icon="play"
              isSelected={soundId === category.soundId}
              onPress={() => changeSound({ soundId })}
            />
          ))}
        </Sheet>
      )}
    </Section>
  );
}
