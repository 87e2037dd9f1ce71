import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';
import { fillField, pressControl } from '../../../test/userActions';

const SELECT_CONTACT =
  'SELECT supportContactName AS name, supportContactPhone AS phone FROM profile';

async function openCrisis(scenario) {
  const app = await renderApp({ scenario });
  await pressControl('In crisis?');
  return app;
}

async function addContact(name, phoneNumber) {
  await pressControl('Add a support contact');
  await fillField('Name', name);
  await fillField('Phone number', phoneNumber);
  await pressControl('Save');
}

describe('Call and Text', () => {
  test.each([
    ['Call Anna', 'tel:+442079460000'],
    ['Text Anna', 'sms:+442079460000'],
  ])('%s opens %s', async (label, expectedUrl) => {
    const { fakes } = await openCrisis('support-contact');

    await pressControl(label);

    expect(fakes.system.openedUrls).toEqual([expectedUrl]);
  });

  test('a device that cannot call shows the number to dial', async () => {
    await openCrisis('support-contact-no-dialer');

    await pressControl('Call Anna');

    expect(screen.getByRole('alert')).toHaveTextContent('You can dial this number from any phone.');
    expect(screen.getByText('+44 (0)20 7946-0000')).toHaveProp('selectable', true);
  });

  test('a stored number that does not parse is shown as text without actions', async () => {
    await openCrisis('support-contact-invalid');

    expect(screen.getByText('555 010 0199?body=hello')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Call|Text)/ })).toBeNull();
  });
});

describe('the contact form', () => {
  test('a contact added before onboarding can be called', async () => {
    const { fakes } = await openCrisis('first-launch');
    await addContact('Anna', '555.010.0199');

    await pressControl('Call Anna');

    expect(fakes.system.openedUrls).toEqual(['tel:5550100199']);
  });

  test('adding a contact does not accept the disclaimer', async () => {
    const { selectRows } = await openCrisis('first-launch');

    await addContact('Anna', '555.010.0199');

    expect(selectRows('SELECT disclaimerAcceptedAt FROM profile')).toEqual([
      { disclaimerAcceptedAt: null },
    ]);
  });

  test('a pasted number is stored without its invisible characters', async () => {
    const { selectRows } = await openCrisis('first-day');

    await addContact(' Anna ', '\u202a+1\u00a0555 010 0199\u202c');

    expect(selectRows(SELECT_CONTACT)).toEqual([{ name: 'Anna', phone: '+1 555 010 0199' }]);
  });

  test.each([
    ['a blank name', ' ', '555 010 0199', /^Enter a name/],
    ['an invalid number', 'Anna', 'ask Tom', /^Enter one phone number/],
  ])('rejects %s with an error', async (_description, name, phoneNumber, expectedError) => {
    const { selectRows } = await openCrisis('first-day');

    await addContact(name, phoneNumber);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
    expect(selectRows(SELECT_CONTACT)).toEqual([{ name: null, phone: null }]);
  });

  test('a failed write shows the error and keeps the form', async () => {
    await openCrisis('write-failure');

    await addContact('Anna', '555 010 0199');

    expect(screen.getByRole('alert')).toHaveTextContent("Couldn't save. Try again.");
    expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('555 010 0199');
  });

  test('the contact can be changed from Settings', async () => {
    const { selectRows } = await renderApp({ scenario: 'support-contact' });
    await pressControl('Settings', 'tab');
    await pressControl('Support contact');

    await fillField('Name', 'Tom');
    await pressControl('Save');

    expect(selectRows(SELECT_CONTACT)).toEqual([{ name: 'Tom', phone: '+44 (0)20 7946-0000' }]);
  });

  test('a confirmed removal returns to Crisis without the contact', async () => {
    await openCrisis('support-contact');
    await pressControl('Edit contact');

    await pressControl('Remove contact');
    await pressControl('Remove');

    expect(screen.getByRole('button', { name: 'Add a support contact' })).toBeOnTheScreen();
  });

  test('leaving with unsaved changes asks first', async () => {
    await openCrisis('support-contact');
    await pressControl('Edit contact');
    await fillField('Name', 'Tom');

    await pressControl('Back');
    await pressControl('Cancel');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Tom');
  });
});
