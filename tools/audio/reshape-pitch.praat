# Procedures that replace parts of a clip's pitch contour by overlap-add resynthesis, which keeps
# its timing and formants. Times are in seconds.

procedure openClip: .pcmPath$, .sampleRate
    sound = Read Sound from raw 16-bit Little Endian file: .pcmPath$
    Override sampling frequency: .sampleRate
    manipulation = To Manipulation: 0.01, 110, 320
    pitchTier = Extract pitch tier
endproc

procedure replacePitch: .start, .end, .times#, .pitches#
    Remove points between: .start, .end
    for .index to size (.times#)
        Add point: .times# [.index], .pitches# [.index]
    endfor
endproc

procedure saveClip: .pcmPath$
    plusObject: manipulation
    Replace pitch tier
    selectObject: manipulation
    resynthesis = Get resynthesis (overlap-add)
    Save as raw 16-bit little-endian file: .pcmPath$
    removeObject: sound, manipulation, pitchTier, resynthesis
endproc
