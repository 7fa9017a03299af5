"""Maps the acoustic model's frames back to positions in the recording."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray


@dataclass(frozen=True)
class Timeline:
    frame_seconds: NDArray[np.float64]

    def get_seconds(self, frame: float) -> float:
        frames = np.arange(len(self.frame_seconds))
        return round(float(np.interp(frame, frames, self.frame_seconds)), 3)

    def measure_seconds(self, start_frame: float, end_frame: float) -> float:
        return self.get_seconds(end_frame) - self.get_seconds(start_frame)
