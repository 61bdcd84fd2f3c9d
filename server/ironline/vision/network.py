"""A thin typed wrapper around the LiteRT interpreter."""

from pathlib import Path
from typing import Any

import numpy as np
from ai_edge_litert.interpreter import Interpreter
from numpy.typing import NDArray

from ironline.vision.pose import FloatArray

MAX_LOGIT = 50


def create_interpreter(model_path: Path) -> Any:
    """LiteRT's methods have no annotations, hence Any."""
    return Interpreter(str(model_path), num_threads=1)  # type: ignore[no-untyped-call]


class Network:
    """Not thread-safe: each worker process loads its own."""

    def __init__(self, model_path: Path) -> None:
        self._interpreter = create_interpreter(model_path)
        self._interpreter.allocate_tensors()
        self._input_index = self._interpreter.get_input_details()[0]["index"]
        self._output_indices = [
            output["index"] for output in self._interpreter.get_output_details()
        ]

    def run_inference(self, batch: NDArray[np.float32]) -> list[FloatArray]:
        """Returns each output tensor without its batch axis."""
        self._interpreter.set_tensor(self._input_index, batch)
        self._interpreter.invoke()
        return [
            self._interpreter.get_tensor(index)[0].astype(np.float64)
            for index in self._output_indices
        ]


def apply_sigmoid(logits: FloatArray) -> FloatArray:
    return np.asarray(1 / (1 + np.exp(-np.clip(logits, -MAX_LOGIT, MAX_LOGIT))))
