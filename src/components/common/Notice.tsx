import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Card, Column, Row } from './Layout';
import { Note, Text } from './Text';

interface Props {
  title: string;
  detail?: string;
  icon?: IconName;
  /** A mere remark, where the default is a caution. */
  quiet?: boolean;
  testID?: string;
  /** Stands at the end of the row: a small button. */
  action?: ReactNode;
  children?: ReactNode;
}

export function Notice({
  title,
  detail,
  quiet,
  icon = quiet ? 'information-circle-outline' : 'warning-outline',
  testID,
  action,
  children,
}: Props): ReactElement {
  return (
    <Card testID={testID} style={!quiet && styles.caution}>
      <Row gap="md">
        <Icon name={icon} color={quiet ? colors.soft : colors.caution} />
        <Column grow gap="hair" accessible role={quiet ? undefined : 'alert'}>
          <Text variant={detail ? 'strong' : 'body'}>{title}</Text>
          {!!detail && <Note>{detail}</Note>}
        </Column>
        {action}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ caution: { borderColor: colors.cautionBorder } });
