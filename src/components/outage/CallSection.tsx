import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeContact } from '@/domain/phone';
import { useServices } from '@/hooks/useServices';
import { useStoreSelector } from '@/hooks/useStore';
import { selectOrderedContacts } from '@/redux/selectors/infoSelectors';
import { selectRegion } from '@/redux/selectors/recordSelectors';
import { showErrorToast } from '@/services/toasts';
import { spacing } from '@/theme';

import { CallButton } from '../info/CallButton';
import { Button } from '../ui/Button';
import { Divider } from '../ui/Divider';
import { ListRow } from '../ui/ListRow';
import { Typography } from '../ui/Typography';
import { OutageSection } from './OutageSection';

const OK_MESSAGE = 'Our power is out, but we’re OK. We’ll be in touch when we can.';

export function CallSection(): ReactElement {
  const { phone } = useServices();
  const { emergencyNumbers } = useStoreSelector(selectRegion);
  const contacts = useStoreSelector(selectOrderedContacts);

  function composeOkMessage(): void {
    phone
      .composeMessage(OK_MESSAGE)
      .catch((error) => showErrorToast(error, 'This phone could not open its messages app.'));
  }

  return (
    <OutageSection icon="phone" title="Call list">
      {emergencyNumbers.length === 0 && (
        <Typography variant="caption">
          In an emergency, dial your local emergency number. Choose a region in Settings to list it
          here.
        </Typography>
      )}
      <View>
        {emergencyNumbers.map((number) => (
          <Fragment key={number.phone}>
            <ListRow
              title={number.label}
              subtitle={number.phone}
              isActionWide
              action={<CallButton name={number.label} phone={number.phone} />}
            />
            <Divider />
          </Fragment>
        ))}
        {contacts.map((contact) => (
          <Fragment key={contact.id}>
            <ListRow
              title={contact.name}
              subtitle={describeContact(contact)}
              action={<CallButton name={contact.name} phone={contact.phone} />}
            />
            <Divider />
          </Fragment>
        ))}
      </View>
      {contacts.length === 0 && (
        <Typography variant="caption">
          No contacts yet. People you add under Info appear here.
        </Typography>
      )}
      <Button
        variant="outline"
        icon="message"
        label="Text that we’re OK"
        onPress={composeOkMessage}
        style={styles.messageButton}
      />
    </OutageSection>
  );
}

const styles = StyleSheet.create({
  messageButton: { marginTop: spacing.sm },
});
