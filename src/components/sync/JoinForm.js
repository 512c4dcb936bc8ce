import { useState } from "react";
import { CODE_MISMATCH, VERSION_MISMATCH } from "../../sync/protocol.js";
import { formatAddress, parseAddress, parseCode } from "../../sync/typedAddress.js";
import { useApp, useAppStore } from "../common/appContext";
import Button from "../common/Button";
import Field from "../common/Field";

export default function JoinForm() {
  const { becomeClient } = useApp().sync;
  const last = useAppStore("sync");
  const [addressText, setAddressText] = useState(last.serverHost && formatAddress(last.serverHost, last.port));
  const [codeText, setCodeText] = useState(last.serverHost && last.code);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const address = parseAddress(addressText);
  const code = parseCode(codeText);
  const mismatch = last.refusal === CODE_MISMATCH && code.value === last.code && CODE_MISMATCH;
  const otherVersion = last.refusal === VERSION_MISMATCH && "That phone has another version of the app. Update both.";

  function join() {
    setWasSubmitted(true);
    if (address.value && code.value) becomeClient(address.value, code.value);
  }

  return (
    <>
      <Field
        label="Server address"
        placeholder="192.168.1.20"
        keyboardType="numbers-and-punctuation"
        autoCapitalize="none"
        value={addressText}
        error={(wasSubmitted && address.error) || otherVersion}
        onChangeText={setAddressText}
        onSubmitEditing={join}
      />
      <Field
        label="Session code"
        placeholder="4 digits"
        keyboardType="number-pad"
        value={codeText}
        error={(wasSubmitted && code.error) || mismatch}
        onChangeText={setCodeText}
        onSubmitEditing={join}
      />
      <Button tone="green" icon="link" label="Join" onPress={join} />
    </>
  );
}
