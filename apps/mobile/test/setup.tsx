jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

// The native sheet has no Jest implementation. Like it, this one reports every dismissal.
jest.mock("@expo/ui/community/bottom-sheet", () => {
  const { useEffect, useRef } = require("react");
  function BottomSheet({ index, onClose, children }) {
    const wasOpen = useRef(false);
    useEffect(() => {
      if (wasOpen.current && index < 0) onClose();
      wasOpen.current = index >= 0;
    });
    return index >= 0 ? children : null;
  }
  return { BottomSheet };
});

// Hermes lacks this method.
Reflect.deleteProperty(Array.prototype, "toSorted");
