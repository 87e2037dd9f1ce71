import Slider from '@react-native-community/slider';
import { render } from '@testing-library/react-native';
import { Pressable, Switch, Text, TextInput, View } from 'react-native';
import { auditScreen } from './auditScreen';

const HEADING = <Text role="heading">Title</Text>;

function renderControl(props) {
  return <Pressable onPress={() => undefined} {...props} />;
}

const BUTTON = renderControl({ role: 'button', 'aria-label': 'Save' });

test('reports nothing for a heading and a named button', async () => {
  await render(
    <View>
      {HEADING}
      {BUTTON}
    </View>,
  );

  expect(auditScreen()).toEqual([]);
});

test('reports a screen without a heading', async () => {
  await render(BUTTON);

  expect(auditScreen()).toEqual(['The screen has no heading']);
});

test.each([
  ['a screen without a control', null, 'The screen has no control'],
  [
    'a pressable without a role',
    renderControl({ 'aria-label': 'Save' }),
    'View "Save" has no control role',
  ],
  [
    'pressable text without a role',
    <Text key="text" onPress={() => undefined}>
      Save
    </Text>,
    'Text "Save" has no control role',
  ],
  [
    'a button with a blank name',
    renderControl({ role: 'button', 'aria-label': ' ' }),
    'button "" has no name',
  ],
  ['a text input without a name', <TextInput key="input" />, 'textbox "" has no name'],
  ['a native switch without a name', <Switch key="switch" />, 'switch "" has no name'],
  ['a native slider without a name', <Slider key="slider" />, 'RNCSlider "" has no name'],
  [
    'a radio without a checked state',
    renderControl({ role: 'radio', 'aria-label': 'Low' }),
    'radio "Low" has no state',
  ],
  [
    'a tab without a selected state',
    renderControl({ role: 'tab', 'aria-label': 'Today' }),
    'tab "Today" has no state',
  ],
  [
    'a slider without a value',
    renderControl({ role: 'slider', 'aria-label': 'Belief' }),
    'slider "Belief" has no state',
  ],
  [
    'a button inside an accessible view',
    <View key="group" accessible>
      {BUTTON}
    </View>,
    'button "Save" is inside an accessible element',
  ],
])('reports %s', async (_description, content, expectedViolation) => {
  await render(
    <View>
      {HEADING}
      {content}
    </View>,
  );

  expect(auditScreen()).toContain(expectedViolation);
});
