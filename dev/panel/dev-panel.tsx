import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ButtonRow } from '@/components/ui/button-row';
import { Chip, ChipRow } from '@/components/ui/chip';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { SheetContent } from '@/components/ui/sheet-content';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useTheme } from '@/context/appearance-context';

import type { DevEnvironment, SwitchableFake } from '../dev-services';
import { useDevControls } from './use-dev-controls';

const DATA_SETS = [
  { dataSet: 'sample', label: 'Load sample data' },
  { dataSet: 'extreme', label: 'Load extremes' },
  { dataSet: 'large', label: 'Load 200,000 movements' },
  { dataSet: 'empty', label: 'Reset' },
] as const;
const PLANS = ['free', 'premium', 'lapsed'] as const;

function ModeSwitch({ name, modes, fake }: SwitchableFake) {
  const [currentMode, setCurrentMode] = useState(() => fake.getMode());

  function selectMode(mode: string): void {
    fake.setMode(mode);
    setCurrentMode(mode);
  }

  return (
    <Section title={`Fake ${name}`}>
      <ChipRow>
        {modes.map((mode) => (
          <Chip key={mode} label={mode} isSelected={mode === currentMode} onPress={() => selectMode(mode)} />
        ))}
      </ChipRow>
    </Section>
  );
}

/** A bar below the app, so that it covers none of its controls. */
export function DevPanel({ environment }: { environment: DevEnvironment }) {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const [visibility, setVisibility] = useState<'bar' | 'sheet' | 'hidden'>('bar');
  const [failure, setFailure] = useState<string | null>(null);
  const controls = useDevControls(environment, () => setVisibility('hidden'));

  function closeWhenDone(action: Promise<void>): void {
    setFailure(null);
    action.then(
      () => setVisibility('bar'),
      (error: unknown) => setFailure(String(error)),
    );
  }

  if (visibility === 'hidden') return null;
  return (
    <View style={{ paddingBottom: bottom, backgroundColor: colors.inverseSurface }}>
      <Touchable label="Dev panel" onPress={() => setVisibility('sheet')} style={styles.bar}>
        <Text variant="tab" color="inverseText">
          Dev panel
        </Text>
      </Touchable>
      {visibility === 'sheet' && (
        <Sheet title="Dev panel" onClose={() => setVisibility('bar')}>
          <SheetContent>
            {failure !== null && <Notice kind="error" message={failure} />}
            <Section title="Replace every record">
              <ButtonRow
                buttons={DATA_SETS.map(({ dataSet, label }) => ({
                  label,
                  variant: 'secondary',
                  onPress: () => closeWhenDone(controls.loadData(dataSet)),
                }))}
              />
            </Section>
            <Section title="Plan">
              <ButtonRow
                buttons={PLANS.map((plan) => ({
                  label: plan,
                  variant: 'secondary',
                  onPress: () => closeWhenDone(controls.setPlan(plan)),
                }))}
              />
            </Section>
            {environment.fakes.map((fake) => (
              <ModeSwitch key={fake.name} {...fake} />
            ))}
          </SheetContent>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 28, alignItems: 'center', justifyContent: 'center' },
});
