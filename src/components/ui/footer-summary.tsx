import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from './button';
import { Columns } from './columns';
import { FittedText } from './fitted-text';
import { Text } from './text';

interface FooterSummaryProps {
  caption: string;
  total: string;
  button: ButtonProps;
}

/** A running total beside the primary action. */
export function FooterSummary({ caption, total, button }: FooterSummaryProps) {
  return (
    <Columns>
      <View style={styles.summary} accessible>
        <Text variant="caption" color="secondaryText">
          {caption}
        </Text>
        <FittedText>{total}</FittedText>
      </View>
      <Button {...button} />
    </Columns>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, justifyContent: 'center' },
});
