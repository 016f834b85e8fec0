import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

type Name = string | RegExp;

/** Waits for an enabled button, tab, radio button, checkbox or switch, and presses it. */
export async function pressControl(name: Name): Promise<void> {
  await fireEvent.press(await screen.findByRole(/^(button|tab|radio|checkbox|switch)$/, { name, disabled: false }));
}

/** Replaces the text of a field, with the focus and blur events of real typing. */
export async function fillField(label: Name, text: string): Promise<void> {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

/** `value` is `YYYY-MM-DD` or `HH:MM`. */
export async function pickDate(label: string, value: string): Promise<void> {
  await pressControl(label);
  await fireEvent.changeText(await screen.findByLabelText(`${label} picker`), value);
}

/** Opens a searchable list, searches for `query` and presses an option. */
export async function pickOption(label: Name, query: string, optionName: Name = query): Promise<void> {
  await pressControl(label);
  await fillField('Search', query);
  await pressControl(optionName);
}

export async function waitUntilTextIsGone(text: Name): Promise<void> {
  await waitFor(() => expect(screen.queryAllByText(text)).toHaveLength(0));
}

export async function pullToRefresh(): Promise<void> {
  const scrollView = screen.container.queryAll((element) => Boolean(element.props.refreshControl)).at(-1);
  await act(() => scrollView?.props.refreshControl.props.onRefresh());
}

/** Leaves one step of a `StepScreen`, and waits for a text of the next. */
export async function continueTo(text: Name): Promise<void> {
  await pressControl('Continue');
  await screen.findByText(text);
}
