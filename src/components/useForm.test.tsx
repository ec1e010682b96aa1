import { screen, waitFor } from "@testing-library/react-native";
import { TextInput } from "react-native";
import { object, string } from "yup";

import { FormError, FormSelectField, FormTextField, SubmitButton, useForm } from ".";
import { ApiError } from "../api/ApiError";
import { renderScreen } from "../testing";

const CITIES = [
  { value: "seoul", label: "Seoul" },
  { value: "sao_paulo", label: "São Paulo" },
];

function ProfileForm({ onSubmit }) {
  const form = useForm({
    initialValues: { name: "", city: "seoul" },
    validationSchema: object({ name: string().required("Enter a name.") }),
    serverFieldNames: { displayName: "name" },
    onSubmit,
  });
  return (
    <>
      <FormTextField form={form} name="name" label="Name" characterLimit={30} />
      <FormSelectField form={form} name="city" label="City" options={CITIES} searchable />
      <FormError form={form} />
      <SubmitButton form={form} label="Save" />
    </>
  );
}

async function submitName(name, onSubmit) {
  const { user } = await renderScreen(<ProfileForm onSubmit={onSubmit} />);
  await user.paste(screen.getByLabelText("Name"), name);
  await user.press(screen.getByRole("button", { name: "Save" }));
  return user;
}

function rejectField(field) {
  const error = new ApiError("server", "invalid", { status: 422, fieldErrors: { [field]: "x" } });
  return () => Promise.reject(error);
}

it("shows a validation error and does not submit", async () => {
  const onSubmit = jest.fn();

  await submitName("", onSubmit);

  expect(await screen.findByRole("alert")).toHaveTextContent("Enter a name.");
  expect(onSubmit).not.toHaveBeenCalled();
});

it("focuses the first invalid field, which may be scrolled out of view", async () => {
  await submitName("", jest.fn());

  await waitFor(() => expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1));
});

it("keeps the input and says why after a network failure", async () => {
  await submitName("Mina", () => Promise.reject(new ApiError("network", "Network Error")));

  expect(await screen.findByRole("alert")).toHaveTextContent(/Can’t reach Daymark/);
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Mina");
});

it("submits again from Retry after a timeout", async () => {
  const onSubmit = jest.fn().mockRejectedValueOnce(new ApiError("timeout", "timeout exceeded"));
  const user = await submitName("Mina", onSubmit);

  await user.press(await screen.findByRole("button", { name: "Retry" }));

  await waitFor(() => expect(onSubmit).toHaveBeenCalledTimes(2));
});

it("shows a server field error until that field changes", async () => {
  const user = await submitName("Mina", rejectField("displayName"));
  expect(await screen.findByRole("alert")).toHaveTextContent(/doesn’t look right/);

  await user.type(screen.getByLabelText("Name"), "h");

  expect(screen.queryByRole("alert")).toBeNull();
});

it("shows the error of a field that the form lacks above the button", async () => {
  await submitName("Mina", rejectField("workplaceId"));

  expect(await screen.findByRole("alert")).toHaveTextContent(/Check what you entered/);
});

it("submits once while a submission is in progress", async () => {
  const onSubmit = jest.fn(() => new Promise(() => {}));
  const user = await submitName("Mina", onSubmit);

  await user.press(screen.getByRole("button", { name: "Save", busy: true }));

  expect(onSubmit).toHaveBeenCalledTimes(1);
});

it("counts an emoji as one character", async () => {
  await submitName("🍜🍜", jest.fn());

  expect(screen.getByText("2/30")).toBeOnTheScreen();
});

it("selects an option found by search", async () => {
  const { user } = await renderScreen(<ProfileForm onSubmit={jest.fn()} />);

  await user.press(screen.getByRole("button", { name: "City, Seoul" }));
  await user.type(screen.getByLabelText("Search"), "sao");
  await user.press(screen.getByRole("radio"));

  expect(await screen.findByRole("button", { name: "City, São Paulo" })).toBeOnTheScreen();
});
