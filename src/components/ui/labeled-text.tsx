import { View } from 'react-native';

import { Text } from './text';

export function LabeledText({ label, text }: { label: string; text: string }) {
  return (
    <View accessible>
      <Text variant="caption" color="secondaryText">
        {label}
      </Text>
      <Text selectable>{text}</Text>
    </View>
  );
}
